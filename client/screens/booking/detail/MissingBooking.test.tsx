import { screen } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { buildBusyBooking } from "@/testing/booking-builders";
import { buildClassRecords } from "@/testing/class-builders";
import { buildNotification } from "@/testing/notification-builders";
import { renderApp } from "@/testing/render-app";

const busyBookings = [buildBusyBooking({ id: "booking", trainerProfileId: "tom" })];
const notifications = [buildNotification({ subjectType: "booking", subjectId: "booking" })];

test.each<[string, string, Partial<BarnRecords>]>([
  ["sarah", "Tom Reyes has this one", { busyBookings }],
  ["sarah", "The barn gave it to someone else.", { notifications }],
  ["emma", "It went to the horse’s new owner.", { busyBookings }],
  ["emma", "This booking isn’t here", {}],
])("tells %s %j", async (profileId, expectedText, overrides) => {
  await renderApp({
    profileId,
    records: buildClassRecords(overrides),
    route: { name: "BookingDetail", params: { bookingId: "booking" } },
  });

  expect(await screen.findByText(expectedText)).toBeVisible();
});
