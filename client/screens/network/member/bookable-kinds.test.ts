import { getBookableKinds } from "@/screens/network/member/bookable-kinds";
import { buildHorse, buildProfile, buildRecords } from "@/testing/builders";

const PROFILES = {
  owner: buildProfile({ role: "barn" }),
  assignedTrainer: buildProfile({ id: "sarah", role: "trainer" }),
  lessonTrainer: buildProfile({ role: "trainer", offersTraining: false }),
  expiredTrainer: buildProfile({ role: "trainer", state: "expired" }),
  horseOwner: buildProfile({ id: "emma" }),
  rider: buildProfile(),
};

test.each([
  ["owner", "horseOwner", true, true],
  ["owner", "rider", true, false],
  ["owner", "expiredTrainer", false, false],
  ["lessonTrainer", "horseOwner", true, false],
  ["lessonTrainer", "assignedTrainer", false, false],
  ["horseOwner", "assignedTrainer", true, true],
  ["horseOwner", "lessonTrainer", false, false],
  ["horseOwner", "rider", false, false],
] as const)(
  "%s viewing %s has canBookLesson %s and canBookTraining %s",
  (viewer, member, canBookLesson, canBookTraining) => {
    const records = buildRecords({ horses: [buildHorse()] });

    expect(getBookableKinds(records, PROFILES[viewer], PROFILES[member])).toEqual({
      canBookLesson,
      canBookTraining,
    });
  },
);
