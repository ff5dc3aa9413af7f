import { screen } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { addOpenEndedSeries, buildRestDay, buildSeries } from "@/testing/booking-builders";
import { submitBookings } from "@/testing/booking-screens";
import { buildGroupClass, buildHorse, buildRecords, buildVenue } from "@/testing/builders";
import { TUESDAY } from "@/testing/dates";
import { pickOption, pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const CLASS_RECORDS = {
  horses: [buildHorse({ id: "biscuit", ownerProfileId: "owner" })],
  groupClasses: [buildGroupClass({ id: "class", seriesId: "classes", repeatWeeks: 1 })],
  bookings: buildSeries([TUESDAY], { groupClassId: "class", horseId: "biscuit" }),
};

function renderExtension(profileId: string, seriesId: string, overrides: Partial<BarnRecords>) {
  return renderApp({
    profileId,
    records: buildRecords(overrides),
    route: { name: "ExtendSeries", params: { seriesId } },
  });
}

async function submitClasses({ listQueuedDrafts }: Awaited<ReturnType<typeof renderApp>>) {
  await pressButton("Add 15 classes");
  await screen.findByRole("tab", { name: "Home" });
  return listQueuedDrafts().map(({ payload }) => payload);
}

test("a client’s extension keeps the note and the lesson horse", async () => {
  const template = { horseId: "biscuit", note: "Short stirrups" };
  const app = await renderExtension("emma", "series", {
    bookings: buildSeries([TUESDAY], template),
  });

  expect(await submitBookings(app)).toMatchObject(
    Array(12).fill({ ...template, seriesId: "series", start: "10:00", isOpenEnded: false }),
  );
});

test("returns to the usual venue after a last date off-site", async () => {
  const app = await renderExtension("emma", "series", {
    bookings: [
      ...buildSeries(["2027-01-14", "2027-01-21", "2027-01-28", "2027-02-04"]),
      ...buildSeries(["2027-02-11"], { venueId: null, offSiteText: "The show" }),
    ],
  });

  expect(await submitBookings(app)).toMatchObject(
    Array(12).fill({ venueId: "arena", offSiteText: null }),
  );
});

test("does not book the original date of a moved lesson again", async () => {
  const app = await renderExtension("emma", "series", {
    bookings: [
      ...buildSeries(["2027-01-22", "2027-01-29"]),
      ...buildSeries(["2027-02-05"], { date: "2027-02-01" }),
    ],
  });

  expect(await submitBookings(app)).toHaveProperty("0.date", "2027-02-12");
});

describe("when the venue was deleted", () => {
  const records = {
    venues: [
      buildVenue({ id: "arena", isDeleted: true }),
      buildVenue({ id: "pen", name: "Round pen" }),
    ],
    bookings: buildSeries([TUESDAY]),
  };

  test("asks for another", async () => {
    await renderExtension("emma", "series", records);

    expect(screen.getByRole("button", { name: "Choose a venue" })).toBeDisabled();
  });

  test("books the chosen one", async () => {
    const app = await renderExtension("emma", "series", records);

    await pickOption(/^Venue/, /Round pen/);

    expect(await submitBookings(app)).toMatchObject(Array(12).fill({ venueId: "pen" }));
  });
});

test("says that a series with no end date needs no extension", async () => {
  await renderExtension("emma", "series", addOpenEndedSeries({ bookings: buildSeries([TUESDAY]) }));

  expect(screen.getByText(/It has no end date/)).toBeVisible();
});

test("extends a class with its regular riders and their horses, with no end date", async () => {
  const app = await renderExtension("sarah", "classes", CLASS_RECORDS);

  expect(await submitClasses(app)).toMatchObject([
    {
      groupClasses: Array(15).fill({ seriesId: "classes", title: "Pony club", isOpenEnded: true }),
      seats: Array(15).fill({
        seriesId: "series",
        clientProfileId: "emma",
        horseId: "biscuit",
        isOpenEnded: true,
      }),
    },
  ]);
});

test("excludes a rider who is unchecked", async () => {
  const app = await renderExtension("sarah", "classes", CLASS_RECORDS);

  await pressControl("checkbox", /Emma Ward/);

  expect(await submitClasses(app)).toMatchObject([{ seats: [] }]);
});

describe("when a rider's horse rests on one date", () => {
  const records = { ...CLASS_RECORDS, horseRestPeriods: [buildRestDay("biscuit", "2027-01-26")] };

  test("names the date", async () => {
    await renderExtension("owner", "classes", records);

    expect(screen.getByText("Jan 26: The horse isn’t available that day.")).toBeVisible();
  });

  test("keeps the rider's seat without the horse", async () => {
    const app = await renderExtension("owner", "classes", records);

    const [payload] = await submitClasses(app);

    expect(payload).toHaveProperty(
      "seats.1",
      expect.objectContaining({ date: "2027-01-26", horseId: null }),
    );
  });
});

test("does not let a client extend a class", async () => {
  await renderExtension("emma", "classes", CLASS_RECORDS);

  expect(screen.getByRole("heading", { name: "This repeat can’t be extended" })).toBeVisible();
});
