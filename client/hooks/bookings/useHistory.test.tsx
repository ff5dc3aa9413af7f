import { act, screen } from "@testing-library/react-native";

import { ApiError } from "@/lib/core/api-error";
import { buildBooking, buildRecords } from "@/testing/builders";
import { pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import type { StackRoute } from "@/types/routes";

const OLD_SEAT = buildBooking({ id: "seat", groupClassId: "class", date: "2026-06-02" });

test.each<StackRoute>([
  { name: "BookingDetail", params: { bookingId: "seat" } },
  { name: "GroupClassDetail", params: { groupClassId: "class" } },
])("$name offers a retry after SQLite fails to read an old booking", async (route) => {
  const records = buildRecords({ bookings: [OLD_SEAT] });
  const { runtime } = await renderApp({ profileId: "emma", records });
  const queryRows = jest.spyOn(runtime.database, "queryRows");
  // Any other error is also reported as an unhandled rejection, which fails a test.
  queryRows.mockRejectedValue(new ApiError({ code: "internal_error", message: "disk I/O error" }));
  await act(() => runtime.activateProfile("emma", route));
  await screen.findByRole("button", { name: "Retry" });
  queryRows.mockRestore();

  await pressButton("Retry");

  expect(await screen.findByText(/June? 2, 2026/)).toBeVisible();
});

test("History lists a lesson that was cancelled while it was hidden", async () => {
  const records = buildRecords({ bookings: [buildBooking({ id: "lesson" })] });
  const { runtime } = await renderApp({ profileId: "emma", records });
  await pressControl("tab", "History");
  await screen.findByText("No history yet");
  await pressControl("tab", "Home");
  await act(async () =>
    runtime
      .findSession("emma")
      ?.enqueueMutations({ type: "cancelBookings", payload: { bookingIds: ["lesson"] } }),
  );

  await pressControl("tab", "History");

  expect(await screen.findByText("1 cancelled")).toBeVisible();
});
