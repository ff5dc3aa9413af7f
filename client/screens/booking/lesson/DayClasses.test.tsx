import { screen } from "@testing-library/react-native";

import { buildBusyBooking } from "@/testing/booking-builders";
import { renderTab } from "@/testing/booking-screens";
import { buildGroupClass } from "@/testing/builders";
import { MONDAY } from "@/testing/dates";
import { pressButton } from "@/testing/form-actions";
import type { GroupClassRecord } from "@/types/api.generated";

function renderClassWithOneRider(overrides: Partial<GroupClassRecord> = {}) {
  return renderTab("Lesson", "emma", {
    groupClasses: [buildGroupClass({ id: "class", date: MONDAY, ...overrides })],
    busyBookings: [buildBusyBooking({ date: MONDAY, groupClassId: "class" })],
  });
}

test.each([
  [{ capacity: 3 }, /2 spots left/],
  [{ capacity: 1 }, /Full/],
  [{ start: "07:30" }, /In progress/],
  [{ start: "07:00", end: "07:45" }, /Completed/],
])("labels a class with %j as %s", async (overrides, expectedLabel) => {
  await renderClassWithOneRider(overrides);

  expect(screen.getByRole("button", { name: /Pony club/ })).toHaveTextContent(expectedLabel);
});

test("opens a class from its card", async () => {
  await renderClassWithOneRider();

  await pressButton(/Pony club/);

  expect(await screen.findByRole("heading", { name: "Pony club" })).toBeVisible();
});
