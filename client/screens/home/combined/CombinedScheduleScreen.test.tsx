import { act, screen, userEvent } from "@testing-library/react-native";

import { buildBarn, buildBooking, buildProfile, buildRecords } from "@/testing/builders";
import { renderApp } from "@/testing/render-app";

const route = { name: "CombinedSchedule", params: undefined } as const;

function renderTrainerAtTwoBarns() {
  const foxHollowRecords = buildRecords({
    barn: buildBarn({ id: "fox", name: "Fox Hollow", timeZone: "America/Chicago" }),
    profiles: [
      buildProfile({ id: "sarahAtFox", role: "trainer", displayName: "Sarah Cole" }),
      buildProfile({ id: "leo" }),
    ],
    bookings: [
      buildBooking({
        id: "foxLesson",
        trainerProfileId: "sarahAtFox",
        clientProfileId: "leo",
        start: "09:30",
      }),
    ],
  });
  return renderApp({
    profileId: "sarah",
    records: buildRecords({ bookings: [buildBooking()] }),
    otherProfiles: [{ profileId: "sarahAtFox", records: foxHollowRecords }],
    route,
  });
}

test("says whose each entry is", async () => {
  await renderTrainerAtTwoBarns();

  expect(screen.getByText("Sarah Cole · Maple Stables")).toBeVisible();
  expect(screen.getByText("Sarah Cole · Fox Hollow")).toBeVisible();
});

test("flags both of a trainer's overlapping lessons", async () => {
  await renderTrainerAtTwoBarns();

  expect(screen.getByText("Overlaps a lesson at Fox Hollow")).toBeVisible();
  expect(screen.getByText("Overlaps a lesson at Maple Stables")).toBeVisible();
});

test("gives the phone's time for a lesson in another time zone", async () => {
  await renderTrainerAtTwoBarns();

  expect(screen.getByText(/^Barn time/)).toHaveTextContent(
    "Barn time. That’s 10:30 AM where you are.",
  );
});

test("opens an entry under its own profile", async () => {
  const { runtime } = await renderTrainerAtTwoBarns();

  await userEvent.press(screen.getByRole("button", { name: /Leo Grant/ }));

  expect(runtime.store.getState().activation).toMatchObject({
    session: { profileId: "sarahAtFox" },
    routes: [
      { name: "CombinedSchedule" },
      { name: "BookingDetail", params: { bookingId: "foxLesson" } },
    ],
  });
});

test("shows a booking that reaches another profile while it is open", async () => {
  const records = buildRecords({ profiles: [buildProfile({ id: "leo" })] });
  const { runtime } = await renderApp({
    profileId: "emma",
    otherProfiles: [{ profileId: "leo", records }],
    route,
  });
  expect(screen.getByRole("heading", { name: "Nothing coming up" })).toBeVisible();

  await act(async () =>
    runtime.findSession("leo")?.confirmBookings([buildBooking({ clientProfileId: "leo" })]),
  );

  expect(screen.getByText("Leo Grant · Maple Stables")).toBeVisible();
});
