import type { ReactNode } from "react";

import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { DateChips } from "@/components/booking/DateChips";
import { SkippedDates } from "@/components/booking/SkippedDates";
import type { SkippedEntry } from "@/lib/bookings/series/series";
import { describePatternDays, SERIES_TONES } from "@/lib/bookings/series/series-descriptions";
import { dateFormatter, formatTime } from "@/services/locale";
import type { SeriesRecord } from "@/types/api.generated";

interface SeriesPreviewProps {
  series: SeriesRecord;
  occurrences: { date: string }[];
  excludedEntries: SkippedEntry[];
}

/** The pattern and the dates that "This and following" results in. */
export function SeriesPreview({
  series,
  occurrences,
  excludedEntries,
}: SeriesPreviewProps): ReactNode {
  return (
    <Card gap="s">
      <Text role="heading" variant="strong">
        Every {describePatternDays(series, dateFormatter)}
        {series.start && ` at ${formatTime(series.start)}`}
      </Text>
      <DateChips
        dates={occurrences.map(({ date }) => date).sort()}
        tone={SERIES_TONES[series.kind]}
      />
      {series.state === "openEnded" && (
        <Text variant="secondary">And so on, with no end date.</Text>
      )}
      <SkippedDates title="Dates that don’t fit stay as they are" skipped={excludedEntries} />
    </Card>
  );
}
