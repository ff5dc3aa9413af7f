import type { ReactNode } from "react";

import { DateRow } from "@/components/forms/DateRow";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { IconTile } from "@/components/images/IconTile";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { getBookingPolicy } from "@/lib/booking-rules/client-limits";
import {
  HORIZON_WEEK_COUNT,
  type RepeatEnd,
  type RepeatPeriod,
} from "@/lib/bookings/series/repeat";
import { isClient } from "@/lib/permissions";

interface RepeatEndRowsProps {
  isOpenEnded: boolean;
  period: RepeatPeriod;
  canBeOpenEnded?: boolean;
  onChange: (changes: RepeatEnd) => void;
}

export function RepeatEndRows({
  isOpenEnded,
  period,
  canBeOpenEnded = true,
  onChange,
}: RepeatEndRowsProps): ReactNode {
  const { maxDaysAhead, maxUpcomingLessons } = getBookingPolicy(useRecords());
  const isLimited = isClient(useProfile()) && (maxDaysAhead ?? maxUpcomingLessons) !== null;
  return (
    <>
      {canBeOpenEnded && (
        <SwitchRow
          title="No end date"
          subtitle={
            isLimited
              ? "Stays booked as far ahead as the barn allows"
              : `Stays booked ${HORIZON_WEEK_COUNT} weeks ahead`
          }
          leading={<IconTile icon="infinite" tone="neutral" />}
          isOn={isOpenEnded}
          onChange={(isOn) => onChange({ isOpenEnded: isOn })}
        />
      )}
      {!isOpenEnded && (
        <DateRow
          title="Until"
          date={period.untilDate}
          bounds={period.bounds}
          onChange={(untilDate) => onChange({ isOpenEnded, untilDate })}
        />
      )}
    </>
  );
}
