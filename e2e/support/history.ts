import { randomUUID } from "node:crypto";

import { shiftDate } from "@/lib/dates";
import type { NewBooking } from "@/services/api/types.generated";

import { getNextWeekday } from "./dates";
import type { Login, Server } from "./server";

type StaffedBarn = Record<"owner" | "trainer" | "client", Login>;

export function getPastTuesday() {
  return shiftDate(getNextWeekday(2), -14);
}

/** The client's lesson with the trainer next Tuesday from 10:00 to 11:00. */
export function buildLesson(
  { trainer, client }: StaffedBarn,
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
  await server.sendAs(barn.owner, "POST", "/bookings", { bookings: [lesson] });
  return lesson.id;
}
