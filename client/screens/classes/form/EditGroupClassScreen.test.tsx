import { screen } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { renderClassDetail } from "@/testing/booking-screens";
import { buildBooking } from "@/testing/builders";
import { buildSeatSeries, CLASS_DATES } from "@/testing/class-builders";
import { NEXT_TUESDAY, TUESDAY } from "@/testing/dates";
import { pickDate, pickTime, pressButton, pressControl } from "@/testing/form-actions";

async function moveSeriesToAfternoon(overrides: Partial<BarnRecords>) {
  const app = await renderClassDetail("owner", overrides);
  await pressButton(/^Edit, move/);
  await pressControl("radio", "This and following");
  await pickTime(/Start time/, "14:00");
  return app;
}

test("moves this and following classes in one mutation", async () => {
  const { listQueuedDrafts } = await moveSeriesToAfternoon({ bookings: buildSeatSeries("emma") });

  await pressButton("Save 2 classes");

  await screen.findByText("Tomorrow, 2:00 – 3:00 PM");
  expect(listQueuedDrafts()).toMatchObject([
    {
      type: "updateSeries",
      payload: { occurrenceId: CLASS_DATES[0], start: "14:00", end: "15:00" },
    },
  ]);
});

test("previews the pattern and the dates of this and following classes", async () => {
  await moveSeriesToAfternoon({});

  await pickDate(/^Date/, "2027-01-14");

  expect(screen.getByRole("heading", { name: "Every Thursday at 2:00 PM" })).toBeVisible();
  expect(screen.getByLabelText("Jan 14 and Jan 21")).toBeVisible();
});

function moveSeriesOntoLesson(date: string) {
  const lesson = buildBooking({ trainerProfileId: "tom", date, start: "14:00", end: "15:00" });
  return moveSeriesToAfternoon({ bookings: [...buildSeatSeries("emma"), lesson] });
}

test("names the rider who blocks the move of the chosen class", async () => {
  await moveSeriesOntoLesson(TUESDAY);

  expect(screen.getByText(/Emma Ward.*already has a lesson/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Save 2 classes" })).toBeDisabled();
});

test("names a later class that does not fit", async () => {
  await moveSeriesOntoLesson(NEXT_TUESDAY);

  expect(screen.getByText(/Jan 19.*already has a lesson/)).toBeVisible();
});

test("excludes a later class that does not fit from the move", async () => {
  const { listQueuedDrafts } = await moveSeriesOntoLesson(NEXT_TUESDAY);

  await pressButton("Save this class");

  await screen.findByText("Tomorrow, 2:00 – 3:00 PM");
  expect(listQueuedDrafts()).toMatchObject([{ payload: { excludedIds: [NEXT_TUESDAY] } }]);
});
