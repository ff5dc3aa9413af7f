import { type ReactNode, useState } from "react";

import { MultiPickerSheet } from "@/components/forms/MultiPickerSheet";
import { buildProfileOption } from "@/components/forms/profile-options";
import { Avatar } from "@/components/images/Avatar";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { NoteCard } from "@/components/messages/NoteCard";
import { useRecords } from "@/hooks/useProfileSession";
import { sortByName } from "@/lib/core/collections";
import { isMember } from "@/lib/core/selectors";
import { isInAudience, listAttendees } from "@/lib/events/events";
import type { BarnEventRecord } from "@/types/api.generated";

interface AttendeeSectionProps {
  event: BarnEventRecord;
  isEditable: boolean;
  onToggle: (profileId: string) => void;
}

/** The names that only staff see. They can also answer for a rider who has no app. */
export function AttendeeSection({ event, isEditable, onToggle }: AttendeeSectionProps): ReactNode {
  const records = useRecords();
  const [isPicking, setIsPicking] = useState(false);
  const attendees = listAttendees(records, event);
  const audience = records.profiles.filter(
    (profile) => isMember(profile) && isInAudience(profile, event),
  );
  return (
    <Section
      title={attendees.length > 0 ? `Going · ${attendees.length}` : "Going"}
      action={
        isEditable ? { label: "Add or remove", onPress: () => setIsPicking(true) } : undefined
      }
    >
      {attendees.length > 0 ? (
        <RowGroup>
          {attendees.map(({ id, displayName }) => (
            <ListRow
              key={id}
              title={displayName}
              leading={<Avatar name={displayName} size={38} />}
            />
          ))}
        </RowGroup>
      ) : (
        <NoteCard message="Nobody has signed up yet. Only staff see the names." />
      )}
      {isPicking && (
        <MultiPickerSheet
          noun="member"
          options={sortByName(audience, ({ displayName }) => displayName).map(buildProfileOption)}
          selectedIds={attendees.map(({ id }) => id)}
          onToggle={onToggle}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}
