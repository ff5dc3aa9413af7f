import { screen } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { buildRestDay, buildSeries } from "@/testing/booking-builders";
import { submitBookings } from "@/testing/booking-screens";
import { buildGroupClass, buildHorse, buildRecords } from "@/testing/builders";
import { TUESDAY } from "@/testing/dates";
import { pressButton, pressControl } from "@/testing/form-actions";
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
  await pressButton("Add 12 classes");
  await screen.findByRole("tab", { name: "Home" });
  return listQueuedDrafts().map(({ payload }) => payload);
}

test("extends a client’s lessons without the horse that staff assigned", async () => {
  const app = await renderExtension("emma", "series", {
    bookings: buildSeries([TUESDAY], { horseId: "biscuit" }),
  });

  expect(await submitBookings(app)).toMatchObject(
    Array(12).fill({ seriesId: "series", start: "10:00", horseId: null }),
  );
});

test("extends a class with its regular riders and their horses", async () => {
  const app = await renderExtension("sarah", "classes", CLASS_RECORDS);

  expect(await submitClasses(app)).toMatchObject([
    {
      groupClasses: Array(12).fill({ seriesId: "classes", title: "Pony club" }),
      seats: Array(12).fill({ seriesId: "series", clientProfileId: "emma", horseId: "biscuit" }),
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
