import type { ReactNode } from "react";

import { ContactRow } from "@/components/contacts/ContactRow";
import { MissingNumberRow } from "@/components/contacts/MissingNumberRow";
import { SafetyNote } from "@/components/contacts/SafetyNote";
import { RowGroup } from "@/components/lists/RowGroup";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { findById } from "@/lib/core/collections";
import { isMember } from "@/lib/core/selectors";
import { canSeeRecordsOf } from "@/lib/permissions";
import { listContacts } from "@/lib/profiles/contacts";

interface ContactCardProps {
  profileId: string;
  /** Called before the form opens, so that a sheet can close. */
  onNavigate?: () => void;
}

/** A member's safety note and numbers, as far as this profile receives them. */
export function ContactCard({ profileId, onNavigate }: ContactCardProps): ReactNode {
  const records = useRecords();
  const viewer = useProfile();
  const member = findById(records.profiles, profileId);
  if (!member || !isMember(member)) return null;
  const contacts = listContacts(records, member);
  if (contacts.length === 0 && !canSeeRecordsOf(viewer, member)) return null;
  return (
    <>
      <SafetyNote profileId={profileId} />
      <RowGroup>
        {contacts.map((contact, index) => (
          <ContactRow key={index} {...contact} />
        ))}
        {contacts.length === 0 && <MissingNumberRow member={member} onNavigate={onNavigate} />}
      </RowGroup>
    </>
  );
}
