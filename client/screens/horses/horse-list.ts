import type { BarnRecords, Profile } from "@/lib/core/records";
import { getProfileName, isLessonHorse, listHorses } from "@/lib/core/selectors";
import { containsEveryWord } from "@/lib/core/text";
import { isClient } from "@/lib/permissions";
import type { HorseRecord } from "@/types/api.generated";

interface HorseGroupHeading {
  id: string;
  title: string;
}

/** Lists the horses whose name or owner matches `query`; for staff, in groups under headings. */
export function listHorseRows(
  records: BarnRecords,
  viewer: Profile,
  query: string,
): (HorseRecord | HorseGroupHeading)[] {
  const horses = listHorses(records).filter((horse) => {
    const ownerName = isLessonHorse(records, horse)
      ? ""
      : getProfileName(records, horse.ownerProfileId);
    return containsEveryWord(`${horse.name} ${ownerName}`, query);
  });
  if (isClient(viewer)) return horses;
  const groups = {
    "Lesson horses": horses.filter((horse) => isLessonHorse(records, horse)),
    "Members’ horses": horses.filter((horse) => !isLessonHorse(records, horse)),
  };
  return Object.entries(groups).flatMap(([name, group]) =>
    group.length > 0 ? [{ id: name, title: `${name} · ${group.length}` }, ...group] : [],
  );
}

export function describeHorseOwner(
  records: BarnRecords,
  viewer: Profile,
  horse: HorseRecord,
): string {
  if (isLessonHorse(records, horse)) return "Lesson horse";
  if (horse.ownerProfileId === viewer.id) return "Your horse";
  return `Owned by ${getProfileName(records, horse.ownerProfileId)}`;
}
