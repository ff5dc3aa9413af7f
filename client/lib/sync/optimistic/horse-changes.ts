// The local effect of the mutations that change horses and their rest periods.
import type { BarnRecords } from "@/lib/core/records";
import {
  type MutationContext,
  removeRecord,
  REQUIRED,
  saveRecord,
  updateRecords,
} from "@/lib/sync/optimistic/list-edits";
import type { SaveHorsePayload, SaveHorseRestPeriodPayload } from "@/types/api.generated";

export function saveHorse(
  { records, metadata }: MutationContext,
  payload: SaveHorsePayload,
): Partial<BarnRecords> {
  const horses = saveRecord(records.horses, "id", payload, {
    ...metadata,
    ownerProfileId: REQUIRED,
    name: REQUIRED,
    notes: "",
    maxLessonsPerDay: null,
    minLevelId: null,
    assignedTrainerId: null,
    photoId: null,
  });
  const { id, name: horseName } = payload;
  if (horseName === undefined) return { horses };
  return {
    horses,
    bookings: updateRecords(records.bookings, ({ horseId }) => horseId === id && { horseName }),
  };
}

export function deleteHorse({ records }: MutationContext, horseId: string): Partial<BarnRecords> {
  // Without it, a client's phone cannot tell a deleted horse from one that it may not see.
  const problem = { horseProblemCode: "horse_departed" } as const;
  return {
    horses: removeRecord(records.horses, horseId),
    horseRestPeriods: records.horseRestPeriods.filter((period) => period.horseId !== horseId),
    bookings: updateRecords(
      records.bookings,
      (booking) => booking.horseId === horseId && booking.state === "booked" && problem,
    ),
  };
}

export function saveHorseRestPeriod(
  { records, metadata }: MutationContext,
  payload: SaveHorseRestPeriodPayload,
): Partial<BarnRecords> {
  return {
    horseRestPeriods: saveRecord(records.horseRestPeriods, "id", payload, {
      ...metadata,
      horseId: REQUIRED,
      startDate: REQUIRED,
      endDate: REQUIRED,
      reason: "",
    }),
  };
}
