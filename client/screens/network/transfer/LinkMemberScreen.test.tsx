import { screen } from "@testing-library/react-native";

import {
  buildBooking,
  buildHorse,
  buildProfile,
  buildPullResponse,
  buildRecords,
} from "@/testing/builders";
import { createFakePhone } from "@/testing/fake-phone";
import { pickOption, pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import type { ProfileRecord } from "@/types/api.generated";

const LINK_ROUTE = "POST /memberships/applicant/link";

/** Opens the screen for a pending client, and selects Emma as the earlier profile. */
async function renderLink(overrides: Partial<ProfileRecord> = {}) {
  const app = await renderApp({
    profileId: "owner",
    records: buildRecords({
      profiles: [buildProfile({ id: "applicant", state: "pending", ...overrides })],
      horses: [buildHorse()],
      bookings: [buildBooking({ id: "lesson" })],
    }),
    route: { name: "LinkMember", params: { profileId: "applicant" } },
    phone: await createFakePhone({ isOnline: true }),
  });
  await pickOption(/Their other profile/, /Emma Ward/);
  return app;
}

test("shows the bookings, horses and trainer that will move", async () => {
  await renderLink();

  expect(screen.getByText("1 lesson")).toBeVisible();
  expect(screen.getByText("Juniper")).toBeVisible();
  expect(screen.getByText("Sarah Cole")).toBeVisible();
});

test("links into the profile with an account, even from the page of the one without", async () => {
  const { server } = await renderLink({ state: "active", accountId: null });

  await pressButton("Link profiles");

  expect(server.listRequests("POST /memberships/emma/link")).toMatchObject([
    { body: { linkedFromProfileId: "applicant" } },
  ]);
});

test("links the selected profile", async () => {
  const { server } = await renderLink();
  server.setRoute(LINK_ROUTE, ({ body }) => {
    const profiles = [buildProfile({ id: "applicant", ...body })];
    server.setRoute("GET /sync", () => buildPullResponse({ revision: 2, profiles }));
  });

  await pressButton("Approve and link");

  expect(await screen.findByText("Profiles linked")).toBeVisible();
});

test("names the bookings of a refusal that would double-book", async () => {
  const { server } = await renderLink();
  server.setError(LINK_ROUTE, 409, {
    code: "booking_conflict",
    conflicts: [{ bookingId: "lesson", code: "client_busy" }],
  });

  await pressButton("Approve and link");

  expect(await screen.findByText("Tue, Jan 12 · 10:00 – 11:00 AM")).toBeVisible();
  expect(screen.getByText("The rider already has a lesson then.")).toBeVisible();
});
