import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { ClientLimitNotice } from "@/components/booking/ClientLimitNotice";
import type { LabelledAction } from "@/components/buttons/TextButton";
import { WeekStrip } from "@/components/calendar/WeekStrip";
import { StaffContactRows } from "@/components/contacts/StaffContactRows";
import { Tile, TileGrid } from "@/components/forms/TileGrid";
import { Section } from "@/components/lists/Section";
import { TimeZoneNote } from "@/components/status/TimeZoneNote";
import { useRecords } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { findBookingConflict, getBookingWindow, type RuleContext } from "@/lib/booking-rules/rules";
import {
  buildLessonEntry,
  listFreeSlots,
  type SlotQuery,
  findDateLimitCode,
} from "@/lib/booking-rules/slots";
import { formatClassCount } from "@/lib/bookings/descriptions";
import { shiftTime } from "@/lib/core/dates";
import type { BarnRecords } from "@/lib/core/records";
import { formatCount, joinDetails } from "@/lib/core/text";
import { listDayClasses } from "@/lib/group-classes/roster";
import { NoSlotsCard } from "@/screens/booking/lesson/NoSlotsCard";
import { formatDate, formatTime } from "@/services/locale";

/** Lists the free slots' starts, with `selectedStart` if it lies between them and can be booked. */
function listStartTimes(
  query: SlotQuery,
  context: RuleContext,
  selectedStart: string | null,
): string[] {
  const startTimes = listFreeSlots(query, context).map(({ start }) => start);
  if (selectedStart === null || startTimes.includes(selectedStart)) return startTimes;
  const lesson = buildLessonEntry(query, {
    start: selectedStart,
    end: shiftTime(selectedStart, query.slotMinutes),
  });
  return findBookingConflict(lesson, context) ? startTimes : [...startTimes, selectedStart].sort();
}

function describeAvailability(
  records: BarnRecords,
  query: SlotQuery,
  context: RuleContext,
): string | undefined {
  const slotCount = listFreeSlots(query, context).length;
  const classCount = listDayClasses(records, query, context).length;
  if (slotCount + classCount === 0) return undefined;
  return joinDetails(
    slotCount > 0 && formatCount(slotCount, "free time"),
    classCount > 0 && formatClassCount(classCount),
  );
}

interface SlotPickerProps {
  query: SlotQuery;
  context: RuleContext;
  start: string | null;
  /** Shown beside the day's heading. */
  action?: LabelledAction;
  onChangeDate: (date: string) => void;
  /** `wasOffered` is false for a time that staff entered themselves. */
  onChangeStart: (start: string, wasOffered: boolean) => void;
}

/** The week strip and the selected day's free times. */
export function SlotPicker({
  query,
  context,
  start,
  action,
  onChangeDate,
  onChangeStart,
}: SlotPickerProps): ReactNode {
  const { TimePicker } = useServices();
  const records = useRecords();
  const [isTimePickerOpen, setIsTimePickerOpen] = useState(false);
  const startTimes = listStartTimes(query, context, start);
  const limitCode = findDateLimitCode(query, context);

  function confirmOtherTime(time: string): void {
    setIsTimePickerOpen(false);
    onChangeStart(time, false);
  }

  return (
    <Box gap="s">
      <WeekStrip
        date={query.date}

        bounds={getBookingWindow(context)}
        describeMarker={(date) => describeAvailability(records, { ...query, date }, context)}
        onChange={onChangeDate}
      />
      <Section title={formatDate(query.date, "long")} action={action}>
        <TimeZoneNote />
        {startTimes.length === 0 && !limitCode && (
          <NoSlotsCard query={query} context={context} onChangeDate={onChangeDate} />
        )}
        <TileGrid role="radiogroup" label="Free times" columnCount={3}>
          {startTimes.map((time) => (
            <Tile
              key={time}
              role="radio"
              label={formatTime(time)}
              isSelected={time === start}
              onPress={() => onChangeStart(time, true)}
            />
          ))}
          {context.isStaff && (
            <Tile role="button" label="Other time" onPress={() => setIsTimePickerOpen(true)} />
          )}
        </TileGrid>
        {limitCode && (
          <ClientLimitNotice codes={[limitCode]} trainerProfileId={query.trainerProfileId} />
        )}
        {limitCode && <StaffContactRows trainerProfileId={query.trainerProfileId} />}
      </Section>
      {isTimePickerOpen && (
        <TimePicker
          title="Start time"
          time={start ?? startTimes[0] ?? context.now.time}
          onConfirm={confirmOtherTime}
          onCancel={() => setIsTimePickerOpen(false)}
        />
      )}
    </Box>
  );
}
