// The local effect of the mutations that create and edit classes.
import { PLACEMENT_FIELDS } from "@/lib/bookings/placement";
import { getPatternDate } from "@/lib/bookings/series/series-pattern";
import { findById } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { editBookings } from "@/lib/sync/optimistic/booking-changes";
import { createBookings, extractSeatFields } from "@/lib/sync/optimistic/booking-creation";
import {
  addMissingRecords,
  type MutationContext,
  updateRecords,
} from "@/lib/sync/optimistic/list-edits";
import { storeSeries } from "@/lib/sync/optimistic/series-changes";
import type {
  CreateGroupClassesPayload,
  GroupClassEdit,
  GroupClassRecord,
} from "@/types/api.generated";

export function createGroupClasses(
  context: MutationContext,
  payload: CreateGroupClassesPayload,
): Partial<BarnRecords> {
  const { records, metadata } = context;
  const newClasses = payload.groupClasses.map(
    ({ isOpenEnded, ...groupClass }): GroupClassRecord => ({
      ...metadata,
      state: "booked",
      seriesId: null,
      repeatWeeks: null,
      cancellationReason: null,
      conflictCode: null,
      keptProblemCodes: [],
      audience: "trainerClients",
      minLevelId: null,
      createdAt: metadata.updatedAt,
      ...groupClass,
      originalDate: groupClass.seriesId ? getPatternDate(groupClass) : null,
    }),
  );
  const groupClasses = addMissingRecords(records.groupClasses, newClasses);
  const series = storeSeries(context, newClasses, payload.groupClasses);
  const seatContext = { ...context, records: { ...records, groupClasses, series } };
  return { groupClasses, ...createBookings(seatContext, payload.seats ?? []) };
}

export function updateGroupClasses(
  { records }: MutationContext,
  edits: GroupClassEdit[],
): Partial<BarnRecords> {
  const groupClasses = updateRecords(records.groupClasses, (groupClass) => {
    const edit = groupClass.state === "booked" && findById(edits, groupClass.id);
    if (!edit) return undefined;
    const isMoved = PLACEMENT_FIELDS.some(
      (field) => field in edit && edit[field] !== groupClass[field],
    );
    return isMoved ? { ...edit, keptProblemCodes: [] } : edit;
  });
  const editedClasses = groupClasses.filter(({ id }) => findById(edits, id));
  const seatChanges = editBookings(records, ({ groupClassId, seriesId }) => {
    const groupClass = findById(editedClasses, groupClassId);
    if (!groupClass) return undefined;
    const { originalDate } = groupClass;
    return { ...extractSeatFields(groupClass), ...(seriesId && originalDate && { originalDate }) };
  });
  return { groupClasses, ...seatChanges };
}
