import { describeRefusal } from "@/lib/core/error-messages";
import type { ProfileRecords } from "@/lib/core/records";
import { isMember } from "@/lib/core/selectors";
import { type FailedMutation, listScheduleIds } from "@/lib/sync/queue";
import type { Mutation } from "@/types/mutations";

const DELETED_RECORD_NAMES: Partial<Record<Mutation["type"], string>> = {
  assignHorseTrainer: "This horse",
  saveBarnEvent: "This event",
  saveHorse: "This horse",
  saveVenue: "This venue",
};

export function describeFailure(
  { mutation, outcome }: FailedMutation,
  { profile, records }: ProfileRecords,
): string {
  const { status, code, conflicts } = outcome;
  const ids = listScheduleIds(mutation);
  if (code === "forbidden" && !outcome.reason && !isMember(profile)) {
    return `You’re no longer a member of ${records.barn.name}.`;
  }
  if (code === "internal_error") return "Tackboard had a problem saving this.";
  if (status === "superseded") {
    if (code === "not_found")
      return `${DELETED_RECORD_NAMES[mutation.type] ?? "This"} has been deleted.`;
    return "Someone changed this after you did.";
  }
  if (status === "conflict" && ids.length > 1) {
    return conflicts.length < ids.length
      ? `${conflicts.length} couldn’t be booked. The rest went through.`
      : "None of them could be booked.";
  }
  if (code === "booking_cancelled") {
    const items = [...records.bookings, ...records.groupClasses];
    if (items.some(({ id, conflictCode }) => conflictCode && ids.includes(id))) {
      return "It was never booked, so it couldn’t be changed.";
    }
  }
  return describeRefusal({ ...outcome, code: code ?? "booking_conflict" });
}
