import { screen } from "@testing-library/react-native";

import { buildBooking, buildGroupClass, buildProfile, buildRecords } from "@/testing/builders";
import { buildContactDetails } from "@/testing/contact-builders";
import { pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import type { ProfileRecord } from "@/types/api.generated";
import type { StackRoute } from "@/types/routes";

const LESSON_ROUTE: StackRoute = { name: "BookingDetail", params: { bookingId: "lesson" } };
const CLASS_ROUTE: StackRoute = { name: "GroupClassDetail", params: { groupClassId: "class" } };
const NETWORK_ROUTE: StackRoute = { name: "Tabs", params: { screen: "Network" } };

/** The phone is offline. */
async function renderRoute(profileId: string, route: StackRoute, profiles: ProfileRecord[] = []) {
  const phoneOnly = { emergencyContacts: [], safetyNote: "" };
  const records = buildRecords({
    profiles,
    groupClasses: [buildGroupClass({ id: "class" })],
    bookings: [buildBooking({ id: "lesson" }), buildBooking({ groupClassId: "class" })],
    contactDetails: [
      buildContactDetails(),
      buildContactDetails({ ...phoneOnly, profileId: "sarah", phone: "555-0110" }),
      buildContactDetails({ ...phoneOnly, profileId: "owner", phone: "555-0100" }),
    ],
  });
  const { services } = await renderApp({ profileId, records, route });
  return services.dialer;
}

test.each([
  ["sarah", LESSON_ROUTE, ["Call Kate Ward"], "8455550177"],
  ["sarah", CLASS_ROUTE, [/^Emma Ward/, "Call Kate Ward"], "8455550177"],
  ["sarah", NETWORK_ROUTE, [/^Emma Ward/, "Call Emma Ward"], "8455550142"],
  ["emma", LESSON_ROUTE, ["Call Sarah Cole"], "5550110"],
  ["emma", CLASS_ROUTE, ["Call Sarah Cole"], "5550110"],
  ["emma", NETWORK_ROUTE, ["Call Maple Stables"], "5550100"],
])("%s calls from %j with the taps %p", async (profileId, route, buttonNames, number) => {
  const dialer = await renderRoute(profileId, route);

  for (const buttonName of buttonNames) await pressButton(buttonName);

  expect(dialer.startCall).toHaveBeenCalledWith({ number });
});

test("a read-only trainer texts from a class's roster in two taps", async () => {
  const trainer = buildProfile({ id: "sarah", role: "trainer", state: "expired" });
  const dialer = await renderRoute("sarah", CLASS_ROUTE, [trainer]);

  await pressButton("Call or text Emma Ward");
  await pressButton("Text Kate Ward");

  expect(dialer.composeText).toHaveBeenCalledWith({ number: "8455550177" }, "");
});

test("a lesson shows its trainer the rider's safety note", async () => {
  await renderRoute("sarah", LESSON_ROUTE);

  expect(await screen.findByText("Asthma.")).toBeVisible();
});

test("a lesson names its rider once", async () => {
  await renderRoute("sarah", LESSON_ROUTE);

  expect(await screen.findAllByText("Emma Ward")).toHaveLength(1);
});

test("says so when a call does not start", async () => {
  const dialer = await renderRoute("sarah", LESSON_ROUTE);
  dialer.startCall.mockResolvedValue(false);

  await pressButton("Call Emma Ward");

  expect(await screen.findByText("The call didn’t start.")).toBeVisible();
});
