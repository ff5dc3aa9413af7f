import type { ReactNode } from "react";

import { useBookingContext } from "@/hooks/bookings/useBookingContext";
import { findById } from "@/lib/core/collections";
import { canSeeBooking } from "@/lib/permissions";
import { ExtendBookingsForm } from "@/screens/booking/extend/ExtendBookingsForm";
import { ExtendClassesForm } from "@/screens/booking/extend/ExtendClassesForm";
import { isBookingSeries } from "@/screens/booking/extend/extension";
import { ExtensionUnavailable } from "@/screens/booking/extend/ExtensionUnavailable";
import type { ScreenProps } from "@/types/routes";

export function ExtendSeriesScreen({ route }: ScreenProps<"ExtendSeries">): ReactNode {
  const context = useBookingContext();
  const series = findById(context.records.series, route.params.seriesId);
  if (!series || !canSeeBooking(context.viewer, series))
    return <ExtensionUnavailable blocker="ended" />;
  if (isBookingSeries(series)) return <ExtendBookingsForm series={series} context={context} />;
  return <ExtendClassesForm series={series} context={context} />;
}
