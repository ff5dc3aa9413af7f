import { useState } from "react";

import type { BookingContext } from "@/lib/bookings/forms/form";
import { type BookingLocation, findLocationStep } from "@/lib/bookings/location";
import { type RepeatEnd, resolveRepeatPeriod } from "@/lib/bookings/series/repeat";
import { listDatesAfter } from "@/lib/bookings/series/series-pattern";
import { findById } from "@/lib/core/collections";
import { shiftDate } from "@/lib/core/dates";
import type { Extension } from "@/screens/booking/extend/extension";
import type { SeriesRecord } from "@/types/api.generated";

const NO_LOCATION: BookingLocation = { venueId: null, offSiteText: null };

export interface ExtensionForm<Series = SeriesRecord> extends Extension<Series> {
  /** The series whose time and venue apply: for a seat, that of its class. */
  slotSeries: SeriesRecord;
  canBeOpenEnded: boolean;
  isVenueDeleted: boolean;
  /** What the user has yet to choose. */
  missingStep: string | undefined;
  updateEnd: (changes: RepeatEnd) => void;
  setLocation: (location: BookingLocation) => void;
}

export function useExtensionForm<Series extends SeriesRecord>(
  series: Series,
  { records, now, isStaff }: BookingContext,
): ExtensionForm<Series> {
  const slotSeries = findById(records.series, series.classSeriesId) ?? series;
  const canBeOpenEnded = series.kind !== "seat" || slotSeries.state === "openEnded";
  const [end, setEnd] = useState<RepeatEnd>({ isOpenEnded: isStaff && canBeOpenEnded });
  const [pickedLocation, setLocation] = useState<BookingLocation>();
  const isVenueDeleted = findById(records.venues, series.venueId)?.isDeleted === true;
  const location = pickedLocation ?? (isVenueDeleted ? NO_LOCATION : series);
  const [firstDate = now.date] = listDatesAfter(series, shiftDate(now.date, -1));

  return {
    series,
    slotSeries,
    location,
    isOpenEnded: end.isOpenEnded,
    period: resolveRepeatPeriod(end, firstDate, firstDate, now),
    canBeOpenEnded,
    isVenueDeleted,
    missingStep: location === NO_LOCATION ? "Choose a venue" : findLocationStep(location),
    updateEnd: (changes) => setEnd({ ...end, ...changes }),
    setLocation,
  };
}
