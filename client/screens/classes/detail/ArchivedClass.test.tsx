import { screen } from "@testing-library/react-native";

import { buildBooking } from "@/testing/builders";
import { buildClassRecords } from "@/testing/class-builders";
import { pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

test("opens a class older than 31 days from a seat, with its riders", async () => {
  const seatFields = { date: "2026-11-03", groupClassId: "class", groupClassTitle: "Pony club" };
  const bookings = [
    buildBooking({ ...seatFields, id: "seat", horseName: "Clover" }),
    buildBooking({ ...seatFields, clientProfileId: "leo", attendance: "noShow" }),
  ];
  await renderApp({
    profileId: "sarah",
    records: buildClassRecords({ bookings }),
    route: { name: "BookingDetail", params: { bookingId: "seat" } },
  });

  await pressButton(/Open the class/);

  expect(await screen.findByText(/^Tue, Nov 3, 2026, 10:00/)).toBeVisible();
  expect(screen.getByText("On Clover")).toBeVisible();
  expect(screen.getByText("Leo Grant")).toBeVisible();
});
