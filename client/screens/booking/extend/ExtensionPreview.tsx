import type { ReactNode } from "react";

import { SkippedDates } from "@/components/booking/SkippedDates";
import { Box } from "@/components/Box";
import { DateRow } from "@/components/forms/DateRow";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { AccessBanner } from "@/components/status/AccessBanner";
import { StatusChip } from "@/components/StatusChip";
import { Text } from "@/components/Text";
import type { Tone } from "@/constants/theme";
import { useRecords } from "@/hooks/useProfileSession";
import type { Series } from "@/lib/booking-forms/series-pattern";
import type { DateRange } from "@/lib/dates";
import { findLocationName } from "@/lib/format/bookings";
import { formatDate, formatTime } from "@/lib/format/dates";
import { REPEAT_LABELS } from "@/lib/format/labels";
import { formatList, joinDetails } from "@/lib/format/text";
import { getProfileName } from "@/lib/selectors";
import type { Occurrence, Plan } from "@/lib/series";

interface ExtensionPreviewProps {
  series: Series<Occurrence>;
  plan: Omit<Plan<{ date: string }>, "context">;
  tone: Tone;
  untilDate: string;
  bounds: DateRange;
  onChangeUntilDate: (untilDate: string) => void;
}

export function ExtensionPreview({
  series: { last, templates },
  plan,
  tone,
  untilDate,
  bounds,
  onChangeUntilDate,
}: ExtensionPreviewProps): ReactNode {
  const records = useRecords();
  const template = templates.at(-1) ?? last;
  const weekdays = formatList(templates.map(({ date }) => formatDate(date, "longWeekday")));
  return (
    <>
      <AccessBanner />
      <RowGroup>
        <ListRow
          title={`${REPEAT_LABELS[last.repeatWeeks ?? 1]} on ${weekdays}`}
          subtitle={joinDetails(
            template.start && formatTime(template.start),
            getProfileName(records, template.trainerProfileId),
            findLocationName(records, template),
          )}
          leading={<IconTile icon="repeat" tone={tone} />}
        />
        <DateRow title="Until" date={untilDate} bounds={bounds} onChange={onChangeUntilDate} />
      </RowGroup>
      <Section title={`New dates after ${formatDate(last.date, "monthDay")}`}>
        <Box flexDirection="row" flexWrap="wrap" gap="s">
          {plan.accepted.map(({ date }) => (
            <StatusChip key={date} label={formatDate(date, "monthDay")} tone={tone} />
          ))}
          {plan.accepted.length === 0 && (
            <Text variant="secondary">No free dates in that period.</Text>
          )}
        </Box>
        <SkippedDates skipped={plan.skipped} />
      </Section>
    </>
  );
}
