import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { BookingFooter } from "@/components/booking/BookingFooter";
import { SkippedDates } from "@/components/booking/SkippedDates";
import { Screen } from "@/components/layout/Screen";
import { useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";
import { formatBookingCount, getBookingTitle, getBookingTone } from "@/lib/bookings/descriptions";
import type { BookingContext } from "@/lib/bookings/forms/form";
import {
  findExtensionBlocker,
  getDefaultUntilDate,
  getExtensionBounds,
  planNextBookings,
} from "@/screens/booking/extend/extension";
import { ExtensionPreview } from "@/screens/booking/extend/ExtensionPreview";
import { ExtensionUnavailable } from "@/screens/booking/extend/ExtensionUnavailable";
import type { Series } from "@/screens/booking/extend/series-pattern";
import { generateId } from "@/services/ids";
import type { BookingRecord } from "@/types/api.generated";

interface ExtendBookingsFormProps {
  series: Series<BookingRecord>;
  context: BookingContext;
}

/** Extends a series of lessons, training days or class seats. */
export function ExtendBookingsForm({ series, context }: ExtendBookingsFormProps): ReactNode {
  const navigation = useNavigation();
  const session = useProfileSession();
  const { records, viewer } = context;
  const bounds = getExtensionBounds(series, context);
  const [untilDate, setUntilDate] = useState(getDefaultUntilDate(bounds));
  const plan = planNextBookings(context, series, untilDate);

  const extend = useAction(async () => {
    const bookings = plan.accepted.map((booking) => ({ ...booking, id: generateId() }));
    await session.confirmBookings(bookings);
    navigation.dispatch(
      StackActions.replace("BookingConfirmation", { bookingIds: bookings.map(({ id }) => id) }),
    );
  });

  const blocker = findExtensionBlocker(context, series);
  // While they are being saved, the new seats already reach the end of their class.
  if (blocker && !extend.isPending) return <ExtensionUnavailable blocker={blocker} />;

  const footer = (
    <BookingFooter
      label={`Book ${formatBookingCount(plan.accepted.length, series.last)}`}
      status={extend}
      missingStep={plan.accepted.length === 0 ? "Pick a later date" : undefined}
      onPress={extend.run}
    />
  );
  return (
    <Screen
      title="Add more weeks"
      subtitle={getBookingTitle(records, series.last, viewer)}
      footer={footer}
    >
      <ExtensionPreview
        series={series}
        plan={plan}
        tone={getBookingTone(records, series.last)}
        untilDate={untilDate}
        bounds={bounds}
        onChangeUntilDate={setUntilDate}
      />
      <SkippedDates title="A spot, but no horse yet" skipped={plan.horseConflicts} />
    </Screen>
  );
}
