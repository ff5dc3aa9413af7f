import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { SkippedDates } from "@/components/booking/SkippedDates";
import { DateRow } from "@/components/forms/DateRow";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { StatusChip } from "@/components/messages/StatusChip";
import { AccessBanner } from "@/components/status/AccessBanner";
import type { Tone } from "@/constants/theme";
import { useRecords } from "@/hooks/useProfileSession";
import { REPEAT_LABELS } from "@/lib/bookings/descriptions";
import { findLocationName } from "@/lib/bookings/location";
import type { Occurrence, Plan } from "@/lib/bookings/series";
import type { DateRange } from "@/lib/core/dates";
import { getProfileName } from "@/lib/core/selectors";
import { formatList, joinDetails } from "@/lib/core/text";
import type { Series } from "@/screens/booking/extend/series-pattern";
import { formatDate, formatTime } from "@/services/locale";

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
