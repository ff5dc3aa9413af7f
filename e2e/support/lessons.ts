import { randomUUID } from "node:crypto";

import type { NewBooking } from "@/types/api.generated";

import { getNextWeekday } from "./dates";
import type { Server, StaffedBarn } from "./server";

/** The client's lesson with the trainer next Tuesday from 10:00 to 11:00. */
export function buildLesson(
  { trainer, client }: Omit<StaffedBarn, "owner">,
  overrides: Partial<NewBooking> = {},
): NewBooking {
  return {
    id: randomUUID(),
    kind: "lesson",
    trainerProfileId: trainer.profileId,
    clientProfileId: client.profileId,
    date: getNextWeekday(2),
    start: "10:00",
    end: "11:00",
    ...overrides,
  };
}

/** Books `buildLesson`'s lesson as the owner, and returns its id. */
export async function createLesson(
  server: Server,
  barn: StaffedBarn,
  overrides: Partial<NewBooking> = {},
) {
  const lesson = buildLesson(barn, overrides);
  await server.createBookings(barn.owner, lesson);
  return lesson.id;
}
