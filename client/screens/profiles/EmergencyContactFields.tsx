import type { ReactNode } from "react";
import { type Control, useFieldArray } from "react-hook-form";

import { Card } from "@/components/base/Card";
import { Button } from "@/components/buttons/Button";
import { FieldError } from "@/components/forms/FieldError";
import { FormTextField } from "@/components/forms/FormTextField";
import { Section } from "@/components/lists/Section";
import type { ContactValues } from "@/lib/profiles/contacts";
import { MAX_EMERGENCY_CONTACT_COUNT } from "@/screens/profiles/contact-form";

export function EmergencyContactFields({
  control,
}: {
  control: Control<ContactValues>;
}): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: "emergencyContacts" });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Section
          key={id}
          title={fields.length > 1 ? `Emergency contact ${index + 1}` : "Emergency contact"}
          action={{ label: "Remove", onPress: () => remove(index) }}
        >
          <Card gap="m">
            <FormTextField
              control={control}
              name={`emergencyContacts.${index}.name`}
              label="Their name"
              autoCapitalize="words"
              autoComplete="off"
            />
            <FormTextField
              control={control}
              name={`emergencyContacts.${index}.phone`}
              label="Their number"
              inputMode="tel"
              autoComplete="off"
            />
            <FormTextField
              control={control}
              name={`emergencyContacts.${index}.relationship`}
              label="Relationship"
              placeholder="Mother, partner, friend"
            />
          </Card>
        </Section>
      ))}
      {fields.length > MAX_EMERGENCY_CONTACT_COUNT && (
        <FieldError message={`Keep at most ${MAX_EMERGENCY_CONTACT_COUNT} emergency contacts.`} />
      )}
      {fields.length < MAX_EMERGENCY_CONTACT_COUNT && (
        <Button
          label="Add an emergency contact"
          variant="tinted"
          icon="add"
          onPress={() => append({ name: "", relationship: "", phone: "" })}
        />
      )}
    </>
  );
}
