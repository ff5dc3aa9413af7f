import type { ReactNode } from "react";

import { Banner } from "@/components/messages/Banner";
import { useRecords } from "@/hooks/useProfileSession";
import { exceedsBarnHours } from "@/lib/availability/hours";
import { listWeekdays } from "@/lib/core/dates";
import { formatList } from "@/lib/core/text";
import { FIRST_WEEKDAY, formatWeekday } from "@/services/locale";
import type { WeeklyRange } from "@/types/api.generated";

interface OutsideBarnHoursBannerProps {
  weekly: WeeklyRange[];
}

/** Warns if some of a trainer's hours cannot be booked because the barn is closed. */
export function OutsideBarnHoursBanner({ weekly }: OutsideBarnHoursBannerProps): ReactNode {
  const { barnHours } = useRecords();
  const dayNames = listWeekdays(FIRST_WEEKDAY)
    .filter((weekday) => exceedsBarnHours(weekly, barnHours?.weekly ?? [], weekday))
    .map((weekday) => formatWeekday(weekday, "longWeekday"));
  if (dayNames.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="information-circle-outline"
      message={`Some hours on ${formatList(dayNames)} can’t be booked, because the barn is closed then.`}
    />
  );
}
