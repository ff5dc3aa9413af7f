import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { FormTextField } from "@/components/forms/FormTextField";
import { UnavailableScreen } from "@/components/layout/UnavailableScreen";
import { Banner } from "@/components/messages/Banner";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { findById } from "@/lib/core/collections";
import type { Profile, Role } from "@/lib/core/records";
import { isMember } from "@/lib/core/selectors";
import { getFirstName } from "@/lib/core/text";
import { canEditProfile, isBarnProfile } from "@/lib/permissions";
import { type ContactValues, getContactValues } from "@/lib/profiles/contacts";
import { CONTACT_SCHEMA } from "@/screens/profiles/contact-form";
import { EmergencyContactFields } from "@/screens/profiles/EmergencyContactFields";
import { MutationFormScreen } from "@/screens/profiles/MutationFormScreen";
import type { ScreenProps } from "@/types/routes";

const TITLE = "Contact details";

function describeAudience(role: Role, memberName: string): string {
  return {
    client: `Only ${memberName}, the barn and its trainers see these details. Other riders never do.`,
    trainer: `Everyone at the barn sees the phone number. Only ${memberName} and the barn see the rest.`,
    barn: "Every member sees this number. It isn’t shown in the barn list.",
  }[role];
}

export function EditContactDetailsScreen({ route }: ScreenProps<"EditContactDetails">): ReactNode {
  const editor = useProfile();
  const member = findById(useRecords().profiles, route.params?.profileId ?? editor.id);
  if (member && isMember(member) && canEditProfile(editor, member))
    return <ContactForm member={member} isOwn={member.id === editor.id} />;
  return (
    <UnavailableScreen
      screenTitle={TITLE}
      title="These details can’t be edited"
      message="Only a current member’s details can be changed, by that member or the barn."
    />
  );
}

function ContactForm({ member, isOwn }: { member: Profile; isOwn: boolean }): ReactNode {
  const form = useForm<ContactValues>({
    resolver: zodResolver(CONTACT_SCHEMA),
    defaultValues: getContactValues(useRecords(), member.id),
  });
  const { control } = form;
  const firstName = getFirstName(member.displayName);
  return (
    <MutationFormScreen
      title={TITLE}
      submitLabel="Save details"
      form={form}
      buildDraft={(values) => ({
        type: "saveContactDetails",
        payload: { profileId: member.id, ...values },
      })}
    >
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        message={describeAudience(member.role, isOwn ? "you" : firstName)}
      />
      <FormTextField
        control={control}
        name="phone"
        label={isOwn ? "Phone number" : `${firstName}’s phone number`}
        inputMode="tel"
        autoComplete={isOwn ? "tel" : "off"}
      />
      {!isBarnProfile(member) && (
        <>
          <FormTextField
            control={control}
            name="safetyNote"
            label="Safety note"
            hint="Allergies, medication, or anything to know after a fall."
            multiline
          />
          <EmergencyContactFields control={control} />
        </>
      )}
    </MutationFormScreen>
  );
}
