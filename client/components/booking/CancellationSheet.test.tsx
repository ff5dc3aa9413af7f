import { waitFor } from "@testing-library/react-native";

import { pressControl } from "@/testing/booking-screens";
import { CLASS_DATES, renderClassDetail } from "@/testing/class-builders";
import { TUESDAY } from "@/testing/dates";

test.each([
  ["This one", "Cancel this class", [TUESDAY]],
  ["This and following", "Cancel 2 classes", CLASS_DATES],
])("cancels whole classes in the scope %j", async (scopeName, buttonName, groupClassIds) => {
  const { listQueuedDrafts } = await renderClassDetail("sarah");

  await pressControl("button", "Cancel class");
  await pressControl("radio", scopeName);
  await pressControl("button", buttonName);

  await waitFor(() =>
    expect(listQueuedDrafts()).toEqual([
      { type: "cancelBookings", payload: { bookingIds: [], groupClassIds, reason: null } },
    ]),
  );
});
