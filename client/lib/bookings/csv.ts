import { unparse } from "papaparse";

import { getBookingTypeName, findOutcomeStatus } from "@/lib/bookings/descriptions";
import { findLocationName } from "@/lib/bookings/location";
import { convertToBarnTime } from "@/lib/core/barn-time";
import { findById, sortChronologically } from "@/lib/core/collections";
import { countMinutesBetween } from "@/lib/core/dates";
import type { BarnRecords } from "@/lib/core/records";
import { getProfileName } from "@/lib/core/selectors";
import type { BookingRecord } from "@/types/api.generated";

// Excel reads a file as UTF-8 only if it starts with this.
const BYTE_ORDER_MARK = "\uFEFF";
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export interface CsvFile {
  fileName: string;
  content: string;
}

/** The keys of the first row are the headings. */
export function formatCsv(rows: Record<string, unknown>[]): string {
  return BYTE_ORDER_MARK + unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}

/** Writes a row for each booking, oldest first, in the barn's time. */
export function buildHistoryCsv(records: BarnRecords, bookings: BookingRecord[]): CsvFile {
  const sortedBookings = sortChronologically(bookings);
  const rows = sortedBookings.map((booking) => buildRow(records, booking));
  return {
    fileName: `tackboard-${sortedBookings[0]?.date}-to-${sortedBookings.at(-1)?.date}.csv`,
    content: formatCsv(rows),
  };
}

function buildRow(records: BarnRecords, booking: BookingRecord): Record<string, unknown> {
  const { start, end, cancelledAt, cancelledBy } = booking;
  const cancellationTime =
    cancelledAt && convertToBarnTime(Date.parse(cancelledAt), records.barn.timeZone);
  return {
    Date: booking.date,
    Start: start,
    End: end,
    Minutes: start && end && countMinutesBetween(start, end),
    Type: getBookingTypeName(booking),
    Status: getOutcomeName(booking),
    Client: getProfileName(records, booking.clientProfileId),
    Trainer: getProfileName(records, booking.trainerProfileId),
    Horse: booking.horseName,
    Category: findById(records.categories, booking.categoryId)?.name,
    Class: booking.groupClassTitle,
    Venue: findLocationName(records, booking),
    "Cancelled at": cancellationTime && `${cancellationTime.date} ${cancellationTime.time}`,
    "Cancelled by": cancelledBy && getProfileName(records, cancelledBy),
    Reason: booking.cancellationReason,
    Note: booking.note,
    "Trainer’s note": booking.trainerNote,
  };
}

function getOutcomeName(booking: BookingRecord): string {
  if (booking.isLateCancellation) return "Cancelled late";
  if (booking.state === "cancelled") return "Cancelled";
  return findOutcomeStatus(booking)?.label ?? "Completed";
}
