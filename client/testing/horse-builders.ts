import type { BarnRecords } from "@/lib/core/records";
import { buildBooking, buildHorse, buildRecords } from "@/testing/builders";
import type { BookingRecord } from "@/types/api.generated";

/** A barn with Emma's Juniper and the lesson horses Clover and Pepper, each for two rides a day. */
export function buildHorseRecords(overrides: Partial<BarnRecords> = {}) {
  const lessonHorse = { ownerProfileId: "owner", maxLessonsPerDay: 2 };
  return buildRecords({
    horses: [
      buildHorse({ id: "juniper", assignedTrainerId: "sarah" }),
      buildHorse({ ...lessonHorse, id: "clover", name: "Clover" }),
      buildHorse({ ...lessonHorse, id: "pepper", name: "Pepper" }),
    ],
    ...overrides,
  });
}

export function buildLessonOnPepper(overrides: Partial<BookingRecord> = {}) {
  return buildBooking({ horseId: "pepper", horseName: "Pepper", ...overrides });
}
