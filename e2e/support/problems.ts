import { randomUUID } from "node:crypto";

import { getNextWeekday } from "./dates";
import type { Server, StaffedBarn } from "./server";

/** Marks the trainer as away on the date of `buildLesson`'s lesson. */
export function markTrainerAway(server: Server, { owner, trainer }: StaffedBarn) {
  const date = getNextWeekday(2);
  const dates = { startDate: date, endDate: date };
  return server.pushMutations(owner, {
    type: "saveHoursException",
    payload: { id: randomUUID(), trainerProfileId: trainer.profileId, ...dates, ranges: [] },
  });
}
