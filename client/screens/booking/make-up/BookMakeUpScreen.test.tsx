import { screen } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { submitBookings } from "@/testing/booking-screens";
import { buildGroupClass, buildRecords, buildProfile } from "@/testing/builders";
import { buildMissedLesson, buildTuition } from "@/testing/credit-builders";
import { NEXT_TUESDAY, TUESDAY } from "@/testing/dates";
import { pressButton, pressControl } from "@/testing/form-actions";
import { buildLevelRecords, buildPolicy } from "@/testing/level-builders";
import { renderApp } from "@/testing/render-app";

/** The make-up's last day is Tuesday. */
async function openMakeUpScreen(overrides: Partial<BarnRecords> = {}) {
  const records = buildRecords({
    tuitions: [buildTuition({ makeUpDays: 7 })],
    bookings: [buildMissedLesson("2027-01-05", "barn")],
    ...overrides,
  });
  const app = await renderApp({ profileId: "emma", records });
  await screen.findByText("1 make-up");
  await pressButton("Book a make-up");
  return app;
}

test("books a free time in three taps", async () => {
  const app = await openMakeUpScreen();

  await pressControl("radio", /Private lesson, Tue.*10:00/);

  expect(await submitBookings(app)).toMatchObject([
    { date: TUESDAY, start: "10:00", seriesId: null },
  ]);
});

test("books a class spot", async () => {
  const app = await openMakeUpScreen({ groupClasses: [buildGroupClass({ id: "class" })] });

  await pressControl("radio", /Pony club/);

  expect(await submitBookings(app)).toMatchObject([{ groupClassId: "class" }]);
});

test("says which make-up the selection uses", async () => {
  await openMakeUpScreen({ groupClasses: [buildGroupClass()] });

  await pressControl("radio", /Pony club/);

  expect(await screen.findByText("Uses the make-up for Jan 5.")).toBeVisible();
});

test("offers nothing after the deadline", async () => {
  await openMakeUpScreen({
    trainerHours: [],
    groupClasses: [buildGroupClass({ date: NEXT_TUESDAY })],
  });

  expect(await screen.findByText("Nothing to book by Jan 12")).toBeVisible();
});

test("offers only the classes that are open to the rider at their level", async () => {
  const tom = { trainerProfileId: "tom" };
  await openMakeUpScreen({
    ...buildLevelRecords({ emma: "novice" }),
    profiles: [buildProfile({ id: "tom", role: "trainer" })],
    groupClasses: [
      buildGroupClass({ title: "Novice class", minLevelId: "novice", start: "09:00" }),
      buildGroupClass({ title: "Advanced class", minLevelId: "advanced" }),
      buildGroupClass({ title: "Team class", audience: "staffOnly" }),
      buildGroupClass({ title: "Open class", audience: "allClients", ...tom }),
      buildGroupClass({ title: "Tom’s class", ...tom }),
    ],
  });

  expect(await screen.findByText("Novice class")).toBeVisible();
  expect(screen.getByText("Open class")).toBeVisible();
  expect(screen.queryByText(/(Advanced|Team|Tom’s) class/)).toBeNull();
});

test.each([
  [{ minNoticeHours: 72 }, 0, "For anything sooner, call Sarah Cole or the barn."],
  [{ canClientsBookLessons: false }, 1, "Call Sarah Cole or the barn to book or move one."],
])(
  "under %j, offers %i times and says whom to call",
  async (policy, expectedCount, expectedText) => {
    await openMakeUpScreen({
      bookingPolicy: buildPolicy(policy),
      groupClasses: [buildGroupClass()],
    });

    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(screen.queryAllByRole("radio")).toHaveLength(expectedCount);
  },
);
