import type { ReactNode } from "react";

import { useBarnTime } from "@/hooks/useClock";
import { DEFAULT_RANGE, listCurrentPeriods } from "@/lib/availability/hours";
import { EntrySection, type EntrySectionLabels } from "@/screens/availability/editor/EntrySection";
import type { DraftState } from "@/screens/availability/editor/useDrafts";
import { useEntryEditor } from "@/screens/availability/editor/useEntryEditor";
import { HoursExceptionSheet } from "@/screens/availability/hours/HoursExceptionSheet";
import { generateId } from "@/services/ids";
import { formatCompactRange, formatDateRange } from "@/services/locale";
import type { SaveHoursExceptionPayload, TimeRange } from "@/types/api.generated";

interface ExceptionLabels {
  closure: EntrySectionLabels;
  specialHours: EntrySectionLabels;
  closureSubtitle: string;
}

const TRAINER_LABELS: ExceptionLabels = {
  closure: {
    title: "Days away",
    addLabel: "Add days",
    emptyMessage: "None planned. Add a show, a holiday or a day off.",
    icon: "airplane-outline",
    tone: "offSite",
  },
  specialHours: {
    title: "Different hours",
    addLabel: "Add a date",
    emptyMessage: "None planned. Leave early or teach extra on a date.",
    icon: "time-outline",
    tone: "class",
  },
  closureSubtitle: "Unavailable",
};

const BARN_LABELS: ExceptionLabels = {
  closure: {
    title: "Closed dates",
    addLabel: "Add days",
    emptyMessage: "None planned. Nothing can be booked on a closed date.",
    icon: "lock-closed-outline",
    tone: "offSite",
  },
  specialHours: {
    title: "Different hours",
    addLabel: "Add a date",
    emptyMessage: "None planned. Open late or close early on a date.",
    icon: "time-outline",
    tone: "class",
  },
  closureSubtitle: "Closed all day",
};

interface HoursExceptionSectionsProps {
  /** Null for the barn's own exceptions. */
  trainerProfileId: string | null;
  draftState: DraftState;
}

/** The dates without hours, and the dates whose hours replace the weekly ones. */
export function HoursExceptionSections({
  trainerProfileId,
  draftState: { draftRecords, stageDraft },
}: HoursExceptionSectionsProps): ReactNode {
  const today = useBarnTime().date;
  const labels = trainerProfileId === null ? BARN_LABELS : TRAINER_LABELS;
  const exceptions = listCurrentPeriods(draftRecords.hoursExceptions, today).filter(
    (exception) => exception.trainerProfileId === trainerProfileId,
  );
  const { addEntry, editEntry, sheetProps } = useEntryEditor<Required<SaveHoursExceptionPayload>>({
    onApply: ({ id, startDate, endDate, ranges }, initialEntry) =>
      stageDraft(
        {
          type: "saveHoursException",
          payload: { id, trainerProfileId, startDate, endDate, ranges },
        },
        initialEntry,
      ),
    onRemove: ({ id }) =>
      stageDraft({ type: "deleteHoursException", payload: { hoursExceptionId: id } }),
  });

  function addException(ranges: TimeRange[]): void {
    addEntry({ id: generateId(), trainerProfileId, startDate: today, endDate: today, ranges });
  }

  function describeException({ startDate, endDate, ranges }: Required<SaveHoursExceptionPayload>): {
    title: string;
    subtitle: string;
  } {
    return {
      title: formatDateRange(startDate, endDate),
      subtitle: ranges.map(formatCompactRange).join(", ") || labels.closureSubtitle,
    };
  }

  return (
    <>
      <EntrySection
        {...labels.closure}
        entries={exceptions.filter(isClosure)}
        describeEntry={describeException}
        onAdd={() => addException([])}
        onEdit={editEntry}
      />
      <EntrySection
        {...labels.specialHours}
        entries={exceptions.filter((exception) => !isClosure(exception))}
        describeEntry={describeException}
        onAdd={() => addException([DEFAULT_RANGE])}
        onEdit={editEntry}
      />
      {sheetProps && (
        <HoursExceptionSheet
          {...sheetProps}
          title={(isClosure(sheetProps.initialEntry) ? labels.closure : labels.specialHours).title}
          exceptions={exceptions}
        />
      )}
    </>
  );
}

function isClosure({ ranges }: Required<SaveHoursExceptionPayload>): boolean {
  return ranges.length === 0;
}
