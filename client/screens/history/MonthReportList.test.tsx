import { screen, waitFor } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { TRAINING_DAY_FIELDS } from "@/testing/booking-builders";
import { buildBooking, buildProfile, buildRecords } from "@/testing/builders";
import { buildPackage } from "@/testing/credit-builders";
import { pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const SEAT_FIELDS = {
  date: "2027-01-05",
  start: "16:00",
  end: "17:30",
  groupClassId: "class",
  groupClassTitle: "Pony club",
};
const BOOKINGS = [
  buildBooking({ date: "2026-12-29" }),
  buildBooking({ date: "2027-01-04", start: "10:00", end: "11:00" }),
  buildBooking(SEAT_FIELDS),
  buildBooking({ ...SEAT_FIELDS, clientProfileId: "leo" }),
  buildBooking({ date: "2027-01-06", attendance: "noShow" }),
  buildBooking({
    date: "2027-01-07",
    start: "10:00",
    state: "cancelled",
    isLateCancellation: true,
    cancellationReason: "Flat tire",
  }),
  buildBooking({ date: "2027-01-08", state: "cancelled", conflictCode: "trainer_busy" }),
  buildBooking({ ...TRAINING_DAY_FIELDS, date: "2027-01-09" }),
  buildBooking({ ...TRAINING_DAY_FIELDS, date: "2027-01-10", trainingOutcome: "skipped" }),
  buildBooking({ date: "2027-01-19" }),
];
const PACKAGES = [buildPackage({ startDate: "2026-12-01" })];
const PROFILES = [
  ...buildRecords().profiles,
  buildProfile({ id: "leo", displayName: "Leo Grant" }),
];

async function openHistory(
  profileId: string,
  viewName: string,
  overrides: Partial<BarnRecords> = {},
) {
  const app = await renderApp({
    profileId,
    records: buildRecords({ profiles: PROFILES, bookings: BOOKINGS, ...overrides }),
  });
  await pressControl("tab", "History");
  await pressControl("radio", viewName);
  await waitFor(() =>
    expect(screen.getByRole("button", { name: "Export as a spreadsheet" })).toBeEnabled(),
  );
  return app;
}

test("counts each rider's month so far", async () => {
  await openHistory("owner", "By rider", { packages: PACKAGES });

  expect(screen.getByRole("button", { name: /Emma Ward/ })).toHaveTextContent(
    /1 to bill1 private lesson · 1 class spot · 1 training day · 1 no-show · 1 cancelled late/,
  );
  expect(screen.getByLabelText("2 to bill in January")).toBeVisible();
});

test("exports the riders' table on the third tap", async () => {
  const { services } = await openHistory("owner", "By rider", { packages: PACKAGES });

  await pressButton("Export as a spreadsheet");

  const expectedRows = [
    "\uFEFFRider,Private lessons,Class spots,Training days,No-shows,Late cancellations,To bill,Lessons left,Training days left,Make-ups",
    "Emma Ward,1,1,1,1,1,1,5,0,0",
    "Leo Grant,0,1,0,0,0,1,0,0,0",
  ];
  expect(services.sharing.shareCsv).toHaveBeenCalledWith(
    "tackboard-2027-01-by-rider.csv",
    expectedRows.join("\r\n"),
  );
});

describe("a rider with a package of each kind", () => {
  const packages = [...PACKAGES, buildPackage({ kind: "training", bookingCount: 4 })];

  test("shows the kind that runs out first", async () => {
    await openHistory("owner", "By rider", { packages });

    expect(screen.getByText("3 training days left")).toBeVisible();
  });

  test("has each kind in its own column of the spreadsheet", async () => {
    const { services } = await openHistory("owner", "By rider", { packages });

    await pressButton("Export as a spreadsheet");

    expect(services.sharing.shareCsv).toHaveBeenCalledWith(
      expect.any(String),
      expect.stringContaining("Emma Ward,1,1,1,1,1,0,5,3,0"),
    );
  });

  test("has both kinds on their statement", async () => {
    await openHistory("owner", "By rider", { packages });

    await pressButton(/Emma Ward/);

    expect(await screen.findByText(/3 training days left · 5 lessons left$/)).toBeVisible();
  });
});

test("a past month shows what was left at its end", async () => {
  await openHistory("owner", "By rider", { packages: PACKAGES });

  await pressButton("Previous month");

  expect(await screen.findByText("9 lessons left")).toBeVisible();
});

test("a barn without packages sees nothing to bill", async () => {
  await openHistory("owner", "By rider");

  expect(screen.queryByText(/to bill|covered/i)).not.toBeOnTheScreen();
});

test("a class counts once in a trainer's hours", async () => {
  await openHistory("owner", "By trainer");

  expect(screen.getByRole("button", { name: /Sarah Cole/ })).toHaveTextContent(/2.5 hours/);
});

test("a trainer's row opens that month's bookings", async () => {
  await openHistory("owner", "By trainer");

  await pressButton(/Sarah Cole/);

  expect(await screen.findByRole("button", { name: "Member: Sarah Cole" })).toBeVisible();
  expect(screen.getByRole("button", { name: /Dates: Jan.1.*31/ })).toBeVisible();
});

test("a trainer's totals leave out their own horse's days with a colleague", async () => {
  const ownHorseDay = buildBooking({
    ...TRAINING_DAY_FIELDS,
    date: "2027-01-04",
    clientProfileId: "sarah",
    trainerProfileId: "tom",
  });

  await openHistory("sarah", "My totals", { bookings: [...BOOKINGS, ownHorseDay] });

  expect(screen.getByLabelText("1 training day in January")).toBeVisible();
  expect(screen.getByLabelText("2.5 hours taught in January")).toBeVisible();
});

test.each([
  ["keeps time and trainer beside a reason", "10:00 AM · Sarah Cole · Flat tire"],
  ["names a class spot's class", "4:00 PM · Sarah Cole · Class: Pony club"],
])("the list of bookings %s", async (_, expectedText) => {
  await openHistory("owner", "Bookings");

  expect(screen.getAllByText(expectedText)[0]).toBeVisible();
});
