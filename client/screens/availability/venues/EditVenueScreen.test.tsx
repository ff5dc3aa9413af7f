import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { buildBooking, buildRecords, buildVenue } from "@/testing/builders";
import { MONDAY } from "@/testing/dates";
import { pickTime, pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

function renderEditor(overrides: Partial<BarnRecords> = {}) {
  return renderApp({
    profileId: "owner",
    records: buildRecords(overrides),
    route: { name: "EditVenue", params: { venueId: "arena" } },
  });
}

test("requires a name", async () => {
  await renderEditor();

  fireEvent.changeText(screen.getByLabelText("Name"), "  ");
  await pressButton("Save venue");

  expect(await screen.findByRole("alert")).toHaveTextContent("Enter the venue’s name.");
});

test("sends a blocked period without the unchanged venue", async () => {
  const { listQueuedDrafts } = await renderEditor();

  await pressButton("Add a period");
  fireEvent.changeText(screen.getByLabelText("Reason (optional)"), "Clinic ");
  await userEvent.press(screen.getByRole("switch", { name: /All day/ }));
  await pickTime(/End time/, "12:00");
  await pressButton("Add");
  await pressButton("Save venue");

  expect(listQueuedDrafts()).toMatchObject([
    {
      type: "saveVenueBlock",
      payload: {
        venueId: "arena",
        startDate: MONDAY,
        start: "09:00",
        endDate: MONDAY,
        end: "12:00",
        reason: "Clinic",
      },
    },
  ]);
});

test("offers to cancel the bookings of a venue that is deleted", async () => {
  const { listQueuedDrafts } = await renderEditor({ bookings: [buildBooking({ id: "lesson" })] });

  await pressButton("Delete venue");
  await pressButton("Save and cancel it");

  expect(listQueuedDrafts()).toMatchObject([
    { type: "deleteVenue" },
    { type: "cancelBookings", payload: { bookingIds: ["lesson"] } },
  ]);
});

test("says so when the venue has been deleted", async () => {
  await renderEditor({ venues: [buildVenue({ id: "arena", isDeleted: true })] });

  expect(screen.getByRole("heading", { name: "Venue deleted" })).toBeVisible();
});
