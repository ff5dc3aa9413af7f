import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { BookingFooter } from "@/components/booking/BookingFooter";
import { SkippedDates } from "@/components/booking/SkippedDates";
import { Screen } from "@/components/layout/Screen";
import { useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";
import { formatBookingCount } from "@/lib/bookings/descriptions";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { getProfileName } from "@/lib/core/selectors";
import {
  findExtensionBlocker,
  type BookingSeries,
  planNextBookings,
} from "@/screens/booking/extend/extension";
import { ExtensionPreview } from "@/screens/booking/extend/ExtensionPreview";
import { ExtensionUnavailable } from "@/screens/booking/extend/ExtensionUnavailable";
import { useExtensionForm } from "@/screens/booking/extend/useExtensionForm";
import { generateId } from "@/services/ids";

interface ExtendBookingsFormProps {
  series: BookingSeries;
  context: BookingContext;
}

/** Extends a series of lessons, training days or class seats. */
export function ExtendBookingsForm({ series, context }: ExtendBookingsFormProps): ReactNode {
  const navigation = useNavigation();
  const session = useProfileSession();
  const form = useExtensionForm(series, context);
  const plan = planNextBookings(form, context);
  const [firstBooking] = plan.accepted;

  const extend = useAction(async () => {
    const bookings = plan.accepted.map((booking) => ({ ...booking, id: generateId() }));
    await session.confirmBookings(bookings);
    navigation.dispatch(
      StackActions.replace("BookingConfirmation", { bookingIds: bookings.map(({ id }) => id) }),
    );
  });

  const blocker = findExtensionBlocker(context, series);
  // While they are being saved, the new dates have already changed the series.
  if (blocker && !extend.isPending) return <ExtensionUnavailable blocker={blocker} />;

  const footer = (
    <BookingFooter
      label={
        firstBooking ? `Book ${formatBookingCount(plan.accepted.length, firstBooking)}` : "Book"
      }
      bookings={plan.accepted}
      status={extend}
      missingStep={form.missingStep ?? (firstBooking ? undefined : "Pick a later date")}
      onPress={extend.run}
    />
  );
  const riderName = getProfileName(context.records, series.clientProfileId);
  const subjectName = (series.kind === "training" && series.horseName) || riderName;
  return (
    <Screen title="Add more weeks" subtitle={subjectName} footer={footer}>
      <ExtensionPreview form={form} plan={plan} />
      <SkippedDates title="Booked, but with no horse yet" skipped={plan.horseConflicts} />
    </Screen>
  );
}
