import type { ReactNode } from "react";

import { useBookingContext } from "@/hooks/useBookingContext";
import { isStaffForBooking } from "@/lib/permissions";
import { ExtendBookingsForm } from "@/screens/booking/extend/ExtendBookingsForm";
import { ExtendClassesForm } from "@/screens/booking/extend/ExtendClassesForm";
import { ExtensionUnavailable } from "@/screens/booking/extend/ExtensionUnavailable";
import { findSeries } from "@/screens/booking/extend/series-pattern";
import type { ScreenProps } from "@/types/routes";

export function ExtendSeriesScreen({ route }: ScreenProps<"ExtendSeries">): ReactNode {
  const context = useBookingContext();
  const { records, viewer } = context;
  const { seriesId } = route.params;

  const classSeries = findSeries(records.groupClasses, seriesId);
  if (classSeries?.templates.every((template) => isStaffForBooking(viewer, template))) {
    return <ExtendClassesForm series={classSeries} context={context} />;
  }
  const bookingSeries = findSeries(records.bookings, seriesId);
  if (bookingSeries) return <ExtendBookingsForm series={bookingSeries} context={context} />;
  return <ExtensionUnavailable blocker="notFound" />;
}
