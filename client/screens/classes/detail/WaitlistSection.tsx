import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { IconButton } from "@/components/buttons/IconButton";
import { CallButton } from "@/components/contacts/CallButton";
import { Avatar } from "@/components/images/Avatar";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useProfileState } from "@/hooks/useProfileSession";
import { UNSENT_STATUS } from "@/lib/bookings/descriptions";
import { summarizeLevelWarning } from "@/lib/bookings/level-descriptions";
import { findById } from "@/lib/core/collections";
import { getProfileName } from "@/lib/core/selectors";
import { formatOrdinal, joinDetails } from "@/lib/core/text";
import { countFreeSeats, listWaitlist } from "@/lib/group-classes/roster";
import { AddToWaitlistSheet } from "@/screens/classes/detail/AddToWaitlistSheet";
import { useLeaveWaitlist } from "@/screens/classes/detail/useWaitlistActions";
import type { GroupClassProps } from "@/screens/classes/props";
import type { WaitlistEntryRecord } from "@/types/api.generated";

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
          summarizeLevelWarning(records, entry, groupClass.minLevelId),
          unsentIds.has(entry.id) && UNSENT_STATUS.label,
        )}
        trailing={
          <Box flexDirection="row">
            <CallButton profileId={entry.clientProfileId} />
            {canEdit && (
              <IconButton
                icon="close"
                label={`Remove ${name} from the waitlist`}
                color="secondaryText"
                onPress={() => removal.run(entry)}
              />
            )}
          </Box>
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
