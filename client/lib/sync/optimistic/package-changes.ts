import type { BarnRecords } from "@/lib/core/records";
import {
  type MutationContext,
  REQUIRED,
  saveRecord,
  updateRecords,
} from "@/lib/sync/optimistic/list-edits";
import type {
  SavePackagePayload,
  SaveTuitionPayload,
  WaiveBookingPayload,
} from "@/types/api.generated";

export const DEFAULT_MAKE_UP_TERMS = { makeUpsPerMonth: 1, makeUpDays: 30 };

const PREPAYMENT_DEFAULTS = {
  clientProfileId: REQUIRED,
  kind: REQUIRED,
  startDate: REQUIRED,
  endDate: null,
  note: "",
};

export function savePackage(
  { records, metadata }: MutationContext,
  payload: SavePackagePayload,
): Partial<BarnRecords> {
  const defaults = { ...metadata, ...PREPAYMENT_DEFAULTS, bookingCount: REQUIRED, isPaid: false };
  return { packages: saveRecord(records.packages, "id", payload, defaults) };
}

export function saveTuition(
  { records, metadata }: MutationContext,
  payload: SaveTuitionPayload,
): Partial<BarnRecords> {
  const defaults = { ...metadata, ...PREPAYMENT_DEFAULTS, ...DEFAULT_MAKE_UP_TERMS };
  return { tuitions: saveRecord(records.tuitions, "id", payload, defaults) };
}

export function waiveBooking(
  { records }: MutationContext,
  { bookingId, isWaived }: WaiveBookingPayload,
): Partial<BarnRecords> {
  return {
    bookings: updateRecords(records.bookings, ({ id }) => id === bookingId && { isWaived }),
  };
}
