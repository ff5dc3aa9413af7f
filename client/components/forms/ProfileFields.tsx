import type { ReactNode } from "react";
import { useController, useFormContext } from "react-hook-form";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { ChoiceRow } from "@/components/forms/ChoiceRow";
import { FieldError } from "@/components/forms/FieldError";
import { FormTextField } from "@/components/forms/FormTextField";
import { IconTile } from "@/components/images/IconTile";
import { RowGroup } from "@/components/lists/RowGroup";
import type { ProfileValues } from "@/lib/profiles/profile-form";

interface ProfileFieldsProps {
  nameLabel: string;
  nameHint?: string;
  /** Lets the phone suggest its owner's name. */
  isOwnName: boolean;
  /** Set for a trainer. */
  hasOffers: boolean;
}

/** The fields of `PROFILE_SCHEMA`, for the form of the enclosing `FormProvider`. */
export function ProfileFields({
  nameLabel,
  nameHint,
  isOwnName,
  hasOffers,
}: ProfileFieldsProps): ReactNode {
  const { control } = useFormContext<ProfileValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={nameLabel}
        hint={nameHint}
        autoComplete={isOwnName ? "name" : "off"}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {hasOffers && <OfferFields />}
    </>
  );
}

function OfferFields(): ReactNode {
  const { control } = useFormContext<ProfileValues>();
  const lessons = useController({ control, name: "offersLessons" });
  const training = useController({
    control,
    name: "offersTraining",
    // The schema reports the error of both fields on `offersLessons`.
    rules: { deps: "offersLessons" },
  });
  return (
    <Box gap="xs">
      <Text variant="label">Offers</Text>
      <RowGroup>
        <ChoiceRow
          role="checkbox"
          label="Lessons"
          description="Teaching riders"
          leading={<IconTile icon="calendar-outline" />}
          isSelected={lessons.field.value}
          onPress={() => lessons.field.onChange(!lessons.field.value)}
        />
        <ChoiceRow
          role="checkbox"
          label="Training"
          description="Working horses by the day"
          leading={<IconTile icon="ribbon-outline" tone="training" />}
          isSelected={training.field.value}
          onPress={() => training.field.onChange(!training.field.value)}
        />
      </RowGroup>
      <FieldError message={lessons.fieldState.error?.message} />
    </Box>
  );
}
