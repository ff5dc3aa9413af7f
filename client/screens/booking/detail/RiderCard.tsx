import type { ReactNode } from "react";

import { ContactRow } from "@/components/contacts/ContactRow";
import { MissingNumberRow } from "@/components/contacts/MissingNumberRow";
import { SafetyNote } from "@/components/contacts/SafetyNote";
import { RowGroup } from "@/components/lists/RowGroup";
import { useRecords } from "@/hooks/useProfileSession";
import { findById } from "@/lib/core/collections";
import { getProfileName, isMember } from "@/lib/core/selectors";
import { getContactValues, listEmergencyContacts } from "@/lib/profiles/contacts";
import type { BookingRecord } from "@/types/api.generated";

/** A booking's client, with their safety note and numbers, for staff. */
export function RiderCard({ booking }: { booking: BookingRecord }): ReactNode {
  const records = useRecords();
  const profileId = booking.clientProfileId;
  const rider = findById(records.profiles, profileId);
  const { phone } = getContactValues(records, profileId);
  const emergencyContacts = listEmergencyContacts(records, profileId);
  const hasNumber = phone !== "" || emergencyContacts.length > 0;
  return (
    <>
      <SafetyNote profileId={profileId} />
      <RowGroup>
        <ContactRow
          name={getProfileName(records, profileId)}
          description={booking.kind === "training" ? "Owner" : "Rider"}
          phone={phone}
        />
        {emergencyContacts.map((contact, index) => (
          <ContactRow key={index} {...contact} />
        ))}
        {!hasNumber && rider && isMember(rider) && <MissingNumberRow member={rider} />}
      </RowGroup>
    </>
  );
}
