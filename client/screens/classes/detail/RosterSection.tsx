import { type ReactNode, useState } from "react";

import { Button } from "@/components/buttons/Button";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";
import { hasClassStarted, listClassSeats } from "@/lib/group-classes/roster";
import { AddSeatSheet } from "@/screens/classes/detail/AddSeatSheet";
import { SeatRow } from "@/screens/classes/detail/SeatRow";
import type { GroupClassProps } from "@/screens/classes/props";
import type { MutationDraft } from "@/types/mutations";

const SIGN_UP_HINTS = {
  trainerClients: "The trainer’s clients can take a spot from Book lesson.",
  allClients: "Clients can take a spot from Book lesson.",
  staffOnly: "Only staff add riders to this class.",
};

interface RosterSectionProps extends GroupClassProps {
  canEdit: boolean;
}

export function RosterSection({ groupClass, context, canEdit }: RosterSectionProps): ReactNode {
  const session = useProfileSession();
  const [isAdding, setIsAdding] = useState(false);
  const seats = listClassSeats(context.records, groupClass.id);
  const unmarkedSeats = seats.filter(({ attendance }) => attendance === null);
  const isStarted = hasClassStarted(groupClass, context.now);
  const canAdd = canEdit && seats.length < groupClass.capacity;

  const attendanceChange = useAction(() =>
    session.enqueueMutations(
      ...unmarkedSeats.map(({ id }): MutationDraft => ({
        type: "setAttendance",
        payload: { bookingId: id, attendance: "present" },
      })),
    ),
  );

  return (
    <Section
      title={`Riders · ${seats.length} of ${groupClass.capacity}`}
      action={canAdd ? { label: "Add a rider", onPress: () => setIsAdding(true) } : undefined}
    >
      <RowGroup>
        {seats.map((seat) => (
          <SeatRow
            key={seat.id}
            seat={seat}
            context={context}
            canEdit={canEdit}
            isStarted={isStarted}
          />
        ))}
        {seats.length === 0 && (
          <ListRow
            leading={<IconTile icon="people-outline" tone="class" />}
            title="No riders yet"
            subtitle={SIGN_UP_HINTS[groupClass.audience]}
          />
        )}
      </RowGroup>
      <ErrorBanner message={attendanceChange.errorMessage} />
      {canEdit && isStarted && unmarkedSeats.length > 0 && (
        <Button
          label={
            unmarkedSeats.length === seats.length
              ? "Mark everyone present"
              : "Mark the rest present"
          }
          icon="checkmark-done"
          onPress={attendanceChange.run}
        />
      )}
      {isAdding && (
        <AddSeatSheet
          groupClass={groupClass}
          context={context}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}
