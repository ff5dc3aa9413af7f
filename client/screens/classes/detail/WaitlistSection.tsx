import { type ReactNode, useState } from "react";

import { Avatar } from "@/components/Avatar";
import { BookingFooter } from "@/components/booking/BookingFooter";
import { ErrorBanner } from "@/components/ErrorBanner";
import { IconButton } from "@/components/IconButton";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import { useProfileState } from "@/hooks/useProfileSession";
import { findById } from "@/lib/collections";
import { UNSENT_STATUS } from "@/lib/format/bookings";
import { formatOrdinal, joinDetails } from "@/lib/format/text";
import { countFreeSeats, listWaitlist } from "@/lib/group-classes/roster";
import type { Rider } from "@/lib/group-classes/seats";
import { getProfileName } from "@/lib/selectors";
import { RiderFields } from "@/screens/classes/detail/RiderFields";
import { useJoinWaitlist, useLeaveWaitlist } from "@/screens/classes/detail/useWaitlistActions";
import { WaitlistNote } from "@/screens/classes/detail/WaitlistNote";
import type { GroupClassProps, GroupClassSheetProps } from "@/screens/classes/props";
import type { WaitlistEntryRecord } from "@/services/api/types.generated";

interface WaitlistSectionProps extends GroupClassProps {
  canEdit: boolean;
}

export function WaitlistSection({ groupClass, context, canEdit }: WaitlistSectionProps): ReactNode {
  const { records } = context;
  const unsentIds = useProfileState((state) => state.unsentIds);
  const removal = useLeaveWaitlist();
  const [isAdding, setIsAdding] = useState(false);
  const entries = listWaitlist(records, groupClass.id);
  const isFull = countFreeSeats(records, groupClass) === 0;

  function renderEntry(entry: WaitlistEntryRecord, index: number): ReactNode {
    const name = getProfileName(records, entry.clientProfileId);
    return (
      <ListRow
        key={entry.id}
        leading={<Avatar name={name} size={38} />}
        title={name}
        subtitle={joinDetails(
          `${formatOrdinal(index + 1)} in line`,
          findById(records.horses, entry.horseId)?.name,
          unsentIds.has(entry.id) && UNSENT_STATUS.label,
        )}
        trailing={
          canEdit && (
            <IconButton
              icon="close"
              label={`Remove ${name} from the waitlist`}
              color="secondaryText"
              onPress={() => removal.run(entry)}
            />
          )
        }
      />
    );
  }

  if (!isFull && entries.length === 0 && !isAdding) return null;

  return (
    <Section
      title={joinDetails("Waitlist", entries.length > 0 && String(entries.length))}
      action={
        canEdit && isFull
          ? { label: "Add to waitlist", onPress: () => setIsAdding(true) }
          : undefined
      }
    >
      <ErrorBanner message={removal.errorMessage} />
      <RowGroup>
        {entries.map(renderEntry)}
        {entries.length === 0 && (
          <ListRow
            leading={<IconTile icon="hourglass-outline" tone="class" />}
            title="Nobody is waiting"
            subtitle="The class is full, so new riders wait here."
          />
        )}
      </RowGroup>
      {isAdding && (
        <AddToWaitlistSheet
          groupClass={groupClass}
          context={context}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}

function AddToWaitlistSheet({ onClose, ...props }: GroupClassSheetProps): ReactNode {
  const [rider, setRider] = useState<Rider>();
  const submit = useJoinWaitlist(props.groupClass.id, onClose);
  const footer = (
    <BookingFooter
      label="Put on the waitlist"
      status={submit}
      missingStep={rider ? undefined : "Pick a rider"}
      onPress={() => rider && submit.run(rider)}
    />
  );

  return (
    <Sheet title="Add to waitlist" footer={footer} onClose={onClose}>
      <RiderFields {...props} rider={rider} onChange={setRider} />
      {rider && <WaitlistNote {...props} rider={rider} />}
    </Sheet>
  );
}
