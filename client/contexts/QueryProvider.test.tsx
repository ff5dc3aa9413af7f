import { act, screen } from "@testing-library/react-native";

import { buildBooking, buildProfile, buildRecords } from "@/testing/builders";
import { createFakePhone } from "@/testing/fake-phone";
import { renderApp } from "@/testing/render-app";

const leo = buildProfile({ id: "leo", accountId: "other-account" });
const otherProfiles = [{ profileId: leo.id, records: buildRecords({ profiles: [leo] }) }];

test("does not show a booking from one profile's SQLite records to another", async () => {
  const route = { name: "BookingDetail", params: { bookingId: "lesson" } } as const;
  const records = buildRecords({ bookings: [buildBooking({ id: "lesson", date: "2026-06-02" })] });
  const { runtime } = await renderApp({ profileId: "emma", records, otherProfiles, route });
  await screen.findByText("Completed");

  await act(() => runtime.activateProfile(leo.id, route));

  expect(screen.queryByText("Completed")).toBeNull();
  expect(await screen.findByText("This booking isn’t here")).toBeVisible();
});

test("does not show one account's email setting to another", async () => {
  const route = { name: "Settings", params: undefined } as const;
  const phone = await createFakePhone({ isOnline: true });
  phone.server.setRoute("GET /account", () => ({ emailNotificationsEnabled: true }));
  const { runtime } = await renderApp({ profileId: "emma", otherProfiles, route, phone });
  await screen.findByRole("switch", { name: /Email updates/ });
  act(() => phone.setOnline(false));

  await act(() => runtime.activateProfile(leo.id, route));

  expect(screen.getByText("Change this when you have signal")).toBeVisible();
});

test("does not read SQLite again after a change that affects no record", async () => {
  const route = { name: "BookingDetail", params: { bookingId: "lesson" } } as const;
  const records = buildRecords({ bookings: [buildBooking({ id: "lesson", date: "2026-06-02" })] });
  const { runtime } = await renderApp({ profileId: "emma", records, route });
  await screen.findByText("Completed");
  const queryRows = jest.spyOn(runtime.database, "queryRows");

  await act(async () => runtime.findSession("emma")?.markInboxRead(Date.now()));

  expect(queryRows).not.toHaveBeenCalled();
});
