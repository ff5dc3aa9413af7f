import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { buildRestDay } from "@/testing/booking-builders";
import { MONDAY } from "@/testing/dates";
import { pressButton } from "@/testing/form-actions";
import { buildHorseRecords, buildLessonOnPepper } from "@/testing/horse-builders";
import { renderApp } from "@/testing/render-app";

function renderHorses(profileId: string, overrides: Partial<BarnRecords> = {}) {
  return renderApp({
    profileId,
    records: buildHorseRecords(overrides),
    route: { name: "Horses", params: undefined },
  });
}

test("shows an empty state to a client without a horse", async () => {
  await renderHorses("emma", { horses: [] });

  expect(screen.getByRole("heading", { name: "No horses yet" })).toBeVisible();
});

test.each([
  [/Pepper/, /1 of 2 rides today/],
  [/Clover/, /Resting/],
  [/Juniper/, /Owned by Emma Ward.*Trains with Sarah Cole/],
])("describes %s with %s", async (name, expectedText) => {
  await renderHorses("owner", {
    bookings: [buildLessonOnPepper({ date: MONDAY })],
    horseRestPeriods: [buildRestDay("clover", MONDAY)],
  });

  expect(screen.getByRole("button", { name })).toHaveTextContent(expectedText);
});

test("finds a horse by its owner's name", async () => {
  await renderHorses("sarah");

  fireEvent.changeText(screen.getByLabelText("Search by horse or owner"), " émma ");

  expect(screen.getByRole("button", { name: /Juniper|Clover|Pepper/ })).toHaveTextContent(
    /Juniper/,
  );
});

test("pages the workload by week", async () => {
  await renderHorses("owner", { bookings: [buildLessonOnPepper({ date: "2027-01-19" })] });

  await userEvent.press(screen.getByRole("radio", { name: "Workload" }));
  await pressButton("Next week");

  expect(screen.getByLabelText("Tuesday, January 19: 1 of 2 rides")).toBeVisible();
});
