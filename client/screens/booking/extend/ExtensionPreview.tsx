import type { ReactNode } from "react";

import { Text } from "@/components/base/Text";
import { DateChips } from "@/components/booking/DateChips";
import { LocationRows } from "@/components/booking/LocationRows";
import { RepeatEndRows } from "@/components/booking/RepeatEndRows";
import { SkippedDates } from "@/components/booking/SkippedDates";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { Banner } from "@/components/messages/Banner";
import { AccessBanner } from "@/components/status/AccessBanner";
import { useRecords } from "@/hooks/useProfileSession";
import { findLocationName } from "@/lib/bookings/location";
import type { Plan } from "@/lib/bookings/series/series";
import { describePatternDays, SERIES_TONES } from "@/lib/bookings/series/series-descriptions";
import { getLastPatternDate } from "@/lib/bookings/series/series-pattern";
import { getProfileName } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import type { ExtensionForm } from "@/screens/booking/extend/useExtensionForm";
import { dateFormatter, formatDate, formatTime } from "@/services/locale";

interface ExtensionPreviewProps {
  form: ExtensionForm;
  plan: Omit<Plan<{ date: string }>, "context">;
}

export function ExtensionPreview({ form, plan }: ExtensionPreviewProps): ReactNode {
  const records = useRecords();
  const { series, slotSeries, isVenueDeleted } = form;
  const tone = SERIES_TONES[series.kind];
  const locationName = findLocationName(records, slotSeries);
  return (
    <>
      <AccessBanner />
      {isVenueDeleted && (
        <Banner
          tone="warning"
          icon="location-outline"
          message={`${locationName} has been deleted, so the new dates need another venue.`}
        />
      )}
      <RowGroup>
        <ListRow
          title={`Every ${describePatternDays(series, dateFormatter)}`}
          subtitle={joinDetails(
            slotSeries.start && formatTime(slotSeries.start),
            getProfileName(records, series.trainerProfileId),
            !isVenueDeleted && locationName,
            series.kind !== "training" && series.horseName && `On ${series.horseName}`,
          )}
          leading={<IconTile icon="repeat" tone={tone} />}
        />
        {isVenueDeleted && <LocationRows location={form.location} onChange={form.setLocation} />}
        {series.note !== "" && (
          <ListRow
            title="Note"
            subtitle={series.note}
            leading={<IconTile icon="document-text-outline" tone="neutral" />}
          />
        )}
        <RepeatEndRows
          isOpenEnded={form.isOpenEnded}
          canBeOpenEnded={form.canBeOpenEnded}
          period={form.period}
          onChange={form.updateEnd}
        />
      </RowGroup>
      <Section title={`New dates after ${formatDate(getLastPatternDate(series), "monthDay")}`}>
        {plan.accepted.length > 0 ? (
          <DateChips dates={plan.accepted.map(({ date }) => date)} tone={tone} />
        ) : (
          <Text variant="secondary">No free dates in that period.</Text>
        )}
        <SkippedDates skipped={plan.skipped} />
      </Section>
    </>
  );
}
