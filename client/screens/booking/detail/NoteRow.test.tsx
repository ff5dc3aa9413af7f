import { screen } from "@testing-library/react-native";

import { buildBooking, buildRecords } from "@/testing/builders";
import { fillField, pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import type { BookingRecord } from "@/types/api.generated";

function renderDetail(profileId: string, overrides: Partial<BookingRecord>) {
  return renderApp({
    profileId,
    records: buildRecords({ bookings: [buildBooking({ id: "lesson", ...overrides })] }),
    route: { name: "BookingDetail", params: { bookingId: "lesson" } },
  });
}

test("names the author of someone else's note", async () => {
  await renderDetail("sarah", { note: "Poles, please", noteAuthorId: "emma" });

  expect(screen.getByText("Note · Emma Ward")).toBeVisible();
});

test("sends a trainer's note without the client's note", async () => {
  const { listQueuedDrafts } = await renderDetail("sarah", { note: "Poles, please" });

  await pressButton(/Add a trainer’s note/);
  await fillField("Plans, feedback or homework", "Bring spurs");
  await pressButton("Save note");

  expect(listQueuedDrafts()).toEqual([
    { type: "updateBookingNote", payload: { bookingId: "lesson", trainerNote: "Bring spurs" } },
  ]);
});

test("sends nothing for a note that was opened and not changed", async () => {
  const { listQueuedDrafts } = await renderDetail("sarah", { note: "Poles, please" });

  await pressButton(/Poles, please/);
  await pressButton("Save note");

  expect(listQueuedDrafts()).toEqual([]);
});

test("shows the client a trainer's note that they cannot edit", async () => {
  await renderDetail("emma", { trainerNote: "Bring spurs", trainerNoteAuthorId: "sarah" });

  expect(screen.getByText("Bring spurs")).toBeVisible();
  expect(screen.queryByRole("button", { name: /rainer’s note/ })).toBeNull();
});
