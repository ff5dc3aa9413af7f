import { act, screen, waitFor } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { buildBarn, buildBooking, buildPullResponse, buildRecords } from "@/testing/builders";
import {
  buildMissedLesson,
  buildPackage,
  buildTuition,
  buildWeeklyLesson,
} from "@/testing/credit-builders";
import { pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const OLD_LESSON = buildBooking({ date: "2026-06-02" });
const PACKAGE_RECORDS = {
  packages: [buildPackage({ startDate: "2026-06-01", endDate: "2027-03-31", note: "<b>Gift</b>" })],
  bookings: [
    OLD_LESSON,
    buildBooking({ date: "2027-01-05", attendance: "noShow" }),
    buildBooking(),
  ],
};

function renderStatement(profileId: string, overrides: Partial<BarnRecords>, monthStart?: string) {
  const route = { name: "Statement", params: { clientProfileId: "emma", monthStart } } as const;
  return renderApp({ profileId, records: buildRecords(overrides), route });
}

test("the punch card on Home counts lessons of any age", async () => {
  await renderApp({ profileId: "emma", records: buildRecords(PACKAGE_RECORDS) });

  expect(await screen.findByText("8 of 10 lessons left")).toBeVisible();
  expect(screen.getByText("1 of them booked · use by Mar 31")).toBeVisible();
});

test("the punch card gives a make-up's deadline", async () => {
  const records = buildRecords({
    tuitions: [buildTuition()],
    bookings: [buildMissedLesson("2027-01-05", "barn")],
  });

  await renderApp({ profileId: "emma", records });

  expect(await screen.findByText("Make-up for Jan 5 · use by Feb 4")).toBeVisible();
});

test.each([
  ["lesson", /lessons left.*1\smake-up.*Monthly tuition/],
  ["training", /training days left.*Monthly tuition.*1\smake-up/],
] as const)(
  "with a %s package, a make-up is counted beside its own kind",
  async (kind, expectedText) => {
    const records = buildRecords({
      packages: [buildPackage({ kind })],
      tuitions: [buildTuition({ makeUpsPerMonth: 2 })],
      bookings: [buildMissedLesson("2027-01-05", "barn")],
    });

    await renderApp({ profileId: "emma", records });

    expect(await screen.findByRole("button", { name: /10 of 10/ })).toHaveTextContent(expectedText);
  },
);

test("shows no balance while history is arriving", async () => {
  const records = buildRecords(PACKAGE_RECORDS);
  const { runtime } = await renderApp({ profileId: "emma", records });
  await screen.findByText("8 of 10 lessons left");

  const snapshot = buildPullResponse({ ...records, bookings: [], isSnapshot: true });
  await act(async () => runtime.findSession("emma")?.replica.applyPull(snapshot));

  expect(await screen.findByText(/history is still arriving/)).toBeVisible();
  expect(screen.queryByText(/lessons left/)).not.toBeOnTheScreen();
});

test("the punch card opens a statement that explains each line", async () => {
  await renderApp({ profileId: "emma", records: buildRecords(PACKAGE_RECORDS) });
  await screen.findByText("8 of 10 lessons left");

  await pressButton(/8 of 10 lessons left/);

  expect(await screen.findByText("No-show · From the package: 8 of 10 left")).toBeVisible();
  expect(screen.getByRole("button", { name: /Upcoming/ })).toHaveTextContent(/7 of 10 left/);
});

async function shareStatement(overrides: Partial<BarnRecords>) {
  const { services } = await renderStatement("emma", overrides);
  await pressButton("Share as PDF");
  await waitFor(() => expect(services.sharing.sharePdf).toHaveBeenCalled());
  return services.sharing.sharePdf;
}

test("names the PDF after the client and the month", async () => {
  const sharePdf = await shareStatement(PACKAGE_RECORDS);

  expect(sharePdf).toHaveBeenCalledWith("Emma Ward 2027-01.pdf", expect.any(String));
});

test.each([
  ["gives the month’s totals", PACKAGE_RECORDS, /1\sno-show · 8\slessons\sleft/],
  ["lists upcoming bookings apart", PACKAGE_RECORDS, /8 of 10 left.*Upcoming.*7 of 10 left/s],
  ["keeps a note as text", PACKAGE_RECORDS, /&lt;b&gt;Gift/],
  [
    "states a line’s result once",
    { tuitions: [buildTuition()], bookings: [buildWeeklyLesson("2027-01-05")] },
    /<td>Covered by tuition<\/td>/,
  ],
  [
    "gives a booking’s status in a barn without packages",
    { bookings: PACKAGE_RECORDS.bookings },
    /<td>No-show<\/td>/,
  ],
])("the PDF %s", async (_, overrides, expectedHtml) => {
  const sharePdf = await shareStatement(overrides);

  expect(sharePdf).toHaveBeenCalledWith(expect.any(String), expect.stringMatching(expectedHtml));
});

test("waiving an old lesson shows on the statement before it is sent", async () => {
  await renderStatement("owner", PACKAGE_RECORDS, "2026-06-01");
  await screen.findByText("From the package: 9 of 10 left");
  await pressButton(/9 of 10 left/);
  await screen.findByText("Waive this one");

  await pressControl("switch", /Waive this one/);
  await pressButton("Back");

  expect(await screen.findByText("1 lesson · 10 lessons left")).toBeVisible();
});

test.each([
  ["sarah", true, 1],
  ["sarah", false, 0],
  ["emma", true, 0],
])(
  "%s, when usesPackages is %s, gets %i switch to waive",
  async (profileId, usesPackages, expectedCount) => {
    const lesson = buildBooking();
    const records = buildRecords({ barn: buildBarn({ usesPackages }), bookings: [lesson] });

    await renderApp({
      profileId,
      records,
      route: { name: "BookingDetail", params: { bookingId: lesson.id } },
    });

    expect(screen.queryAllByRole("switch", { name: /Waive/ })).toHaveLength(expectedCount);
  },
);
