import { act, screen, waitFor } from "@testing-library/react-native";

import { renderClassDetail } from "@/testing/booking-screens";
import { CLASS_DATES } from "@/testing/class-builders";
import { TUESDAY } from "@/testing/dates";
import { pressButton, pressControl } from "@/testing/form-actions";

test.each([
  ["This one", "Cancel this class", [TUESDAY], "barn"],
  ["This and following", "Cancel 2 classes", CLASS_DATES, "seriesEnd"],
])("cancels whole classes in the scope %j", async (scopeName, buttonName, groupClassIds, cause) => {
  const { listQueuedDrafts } = await renderClassDetail("sarah");

  await pressButton("Cancel class");
  await pressControl("radio", scopeName);
  await pressButton(buttonName);

  await waitFor(() =>
    expect(listQueuedDrafts()).toEqual([
      { type: "cancelBookings", payload: { bookingIds: [], groupClassIds, cause, reason: null } },
    ]),
  );
});

test("warns that it counts only on arrival when an online phone cannot reach the server", async () => {
  const { setOnline } = await renderClassDetail("sarah");
  await act(async () => setOnline(true));

  await pressButton("Cancel class");

  expect(screen.getByText(/^Can’t reach Tackboard\. A cancellation only counts/)).toBeVisible();
});
