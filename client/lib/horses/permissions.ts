import type { BarnRecords, Profile } from "@/lib/core/records";
import { isLessonHorse } from "@/lib/core/selectors";
import type { HorseRecord } from "@/types/api.generated";

/** Members edit their own horses, trainers also the lesson horses, and the barn all. */
export function canEditHorse(records: BarnRecords, viewer: Profile, horse: HorseRecord): boolean {
  if (viewer.role === "barn" || viewer.id === horse.ownerProfileId) return true;
  return viewer.role === "trainer" && isLessonHorse(records, horse);
}
