import type { BarnRecords } from "@/lib/core/records";
import { buildBooking, buildHorse, buildRecords } from "@/testing/builders";
import type { BookingRecord, HorseRecord } from "@/types/api.generated";

/** The id is `name` in lowercase. */
export function buildLessonHorse(name: string, overrides: Partial<HorseRecord> = {}) {
  const id = name.toLowerCase();
  return buildHorse({ id, name, ownerProfileId: "owner", maxLessonsPerDay: 2, ...overrides });
}

/** A barn with Emma's Juniper and the lesson horses Clover and Pepper, each for two rides a day. */
export function buildHorseRecords(overrides: Partial<BarnRecords> = {}) {
  return buildRecords({
    horses: [
      buildHorse({ id: "juniper", assignedTrainerId: "sarah" }),
      buildLessonHorse("Clover"),
      buildLessonHorse("Pepper"),
    ],
    ...overrides,
  });
}

export function buildLessonOnPepper(overrides: Partial<BookingRecord> = {}) {
  return buildBooking({ horseId: "pepper", horseName: "Pepper", ...overrides });
}
