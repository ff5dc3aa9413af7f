import type { ReactNode } from "react";

import { useBarnTime } from "@/hooks/useClock";
import { listCurrentPeriods } from "@/lib/availability/hours";
import { WHOLE_DAY } from "@/lib/core/intervals";
import { joinDetails } from "@/lib/core/text";
import { EntrySection } from "@/screens/availability/editor/EntrySection";
import type { DraftState } from "@/screens/availability/editor/useDrafts";
import { useEntryEditor } from "@/screens/availability/editor/useEntryEditor";
import { VenueBlockSheet } from "@/screens/availability/venues/VenueBlockSheet";
import { generateId } from "@/services/ids";
import { formatBlockedTimes, formatDateRange } from "@/services/locale";
import type { SaveVenueBlockPayload } from "@/types/api.generated";

interface VenueBlockSectionProps {
  venueId: string;
  draftState: DraftState;
}

export function VenueBlockSection({
  venueId,
  draftState: { draftRecords, stageDraft },
}: VenueBlockSectionProps): ReactNode {
  const today = useBarnTime().date;
  const { addEntry, editEntry, sheetProps } = useEntryEditor<Required<SaveVenueBlockPayload>>({
    onApply: ({ id, startDate, start, endDate, end, reason }, initialEntry) =>
      stageDraft(
        {
          type: "saveVenueBlock",
          payload: { id, venueId, startDate, start, endDate, end, reason },
        },
        initialEntry,
      ),
    onRemove: ({ id }) => stageDraft({ type: "deleteVenueBlock", payload: { venueBlockId: id } }),
  });
  return (
    <>
      <EntrySection
        title="Blocked periods"
        addLabel="Add a period"
        emptyMessage="None planned. Block the venue for footing work, a clinic or a show."
        icon="construct-outline"
        tone="warning"
        entries={listCurrentPeriods(draftRecords.venueBlocks, today).filter(
          (block) => block.venueId === venueId,
        )}
        describeEntry={(block) => ({
          title: formatDateRange(block.startDate, block.endDate),
          subtitle: joinDetails(formatBlockedTimes(block), block.reason),
        })}
        onAdd={() =>
          addEntry({
            id: generateId(),
            venueId,
            startDate: today,
            endDate: today,
            ...WHOLE_DAY,
            reason: "",
          })
        }
        onEdit={editEntry}
      />
      {sheetProps && <VenueBlockSheet {...sheetProps} />}
    </>
  );
}
