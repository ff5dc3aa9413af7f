import { act, screen } from "@testing-library/react-native";

import { renderClassDetail, renderTab } from "@/testing/booking-screens";
import { buildGroupClass, buildHorse, buildPullResponse } from "@/testing/builders";
import { buildClassRecords, buildClassSeries, buildSeatSeries } from "@/testing/class-builders";
import { MONDAY, TUESDAY } from "@/testing/dates";
import { pickOption, pressButton } from "@/testing/form-actions";
import { buildLevelRecords } from "@/testing/level-builders";
import { renderApp } from "@/testing/render-app";

const LEVELS = buildLevelRecords({ emma: "beginner" });

test.each([
  [{ minLevelId: "novice" }, /^Your level is Beginner. Ask Sarah Cole or the barn/],
  [{ audience: "staffOnly" }, /^The barn picks the riders/],
] as const)("tells a client why they cannot join a class with %j", async (fields, expectedText) => {
  await renderClassDetail("emma", { ...LEVELS, groupClasses: buildClassSeries(fields) });

  expect(screen.getByText(expectedText)).toBeVisible();
  expect(screen.queryByRole("button", { name: "Take a spot" })).toBeNull();
});

test.each([
  ["another trainer", {}],
  ["no trainer", { assignments: [] }],
])("offers a class for all clients to a client with %s", async (_, overrides) => {
  const fields = { trainerProfileId: "tom", date: MONDAY, start: "15:00", end: "16:00" };
  const groupClasses = [buildGroupClass({ ...fields, audience: "allClients" })];
  await renderTab("Lesson", "emma", buildClassRecords({ ...overrides, groupClasses }));

  await pressButton(/Pony club/);

  expect(screen.getByRole("button", { name: "Take a spot" })).toBeEnabled();
});

describe("a trainer who picks a rider below the minimum", () => {
  async function pickRider() {
    const app = await renderClassDetail("sarah", {
      ...LEVELS,
      groupClasses: buildClassSeries({ minLevelId: "novice" }),
    });
    await pressButton(/Add a rider/);
    await pickOption(/^Rider/, /Emma Ward/);
    return app;
  }

  test("is warned", async () => {
    await pickRider();

    expect(
      screen.getByText("Emma Ward is at Beginner, but the class is for Novice and up."),
    ).toBeVisible();
  });

  test("can still add them", async () => {
    const { listQueuedDrafts } = await pickRider();

    await pressButton("Add to this class");

    expect(listQueuedDrafts()).toMatchObject([{ type: "createBookings" }]);
  });
});

test("marks a rider below their horse's level on the roster", async () => {
  await renderClassDetail("sarah", {
    ...LEVELS,
    horses: [
      buildHorse({ id: "comet", name: "Comet", ownerProfileId: "owner", minLevelId: "advanced" }),
    ],
    bookings: buildSeatSeries("emma", { horseId: "comet" }),
  });

  expect(screen.getByText("Below the level for Comet")).toBeVisible();
});

function renderClassForm() {
  return renderApp({
    profileId: "sarah",
    records: buildClassRecords({ ...LEVELS, groupClasses: buildClassSeries() }),
    route: { name: "EditGroupClass", params: { groupClassId: TUESDAY } },
  });
}

test("an open form shows the replacement of a level that is deleted", async () => {
  const { runtime } = await renderClassForm();
  await pickOption(/Minimum level/, "Novice and up");
  const pull = buildPullResponse({ revision: 2, removedIds: ["novice"] });

  await act(() => runtime.findSession("sarah")?.replica.applyPull(pull));

  expect(screen.getByText("Advanced and up")).toBeVisible();
});

test("saves a class's audience and minimum level", async () => {
  const { listQueuedDrafts } = await renderClassForm();

  await pickOption(/Who can sign up/, /All clients/);
  await pickOption(/Minimum level/, "Novice and up");
  await pressButton(/^Save/);

  expect(listQueuedDrafts().map(({ payload }) => payload)).toEqual([
    { groupClasses: [{ id: TUESDAY, audience: "allClients", minLevelId: "novice" }] },
  ]);
});
