import { act, screen } from "@testing-library/react-native";

import { ApiError } from "@/lib/core/api-error";
import { buildBarn, buildProfile, buildPullResponse, buildRecords } from "@/testing/builders";
import { getInstantInDays } from "@/testing/dates";
import { createFakePhone } from "@/testing/fake-phone";
import type { FakeServer } from "@/testing/fake-server";
import { pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const route = { name: "Subscription", params: undefined } as const;
const REPORT_ROUTE = "PUT /profiles/emma/subscription";
const ACTIVE_STATUS = { active: true, expiresAt: getInstantInDays(31) };
const INACTIVE_STATUS = { active: false, expiresAt: null };

/** Makes the server record Emma's report, and send the result with the next pull. */
function acceptReports(server: FakeServer) {
  server.setRoute(REPORT_ROUTE, ({ body: { expiresAt, plan } }) => {
    const profile = buildProfile({
      id: "emma",
      subscriptionExpiresAt: expiresAt,
      subscriptionPlan: plan,
      accessEndsAt: expiresAt,
    });
    server.setRoute("GET /sync", () => buildPullResponse({ revision: 2, profiles: [profile] }));
  });
}

async function renderOnline(profileId = "emma") {
  const phone = await createFakePhone({ isOnline: true });
  phone.server.setRoute("GET /sync", () => buildPullResponse());
  phone.billing.purchase.mockImplementation(async () => {
    phone.billing.getStatus.mockResolvedValue(ACTIVE_STATUS);
    return ACTIVE_STATUS;
  });
  return renderApp({ profileId, route, phone });
}

test.each([
  ["emma", "memberYearly"],
  ["owner", "barnYearly"],
])("sells %s the plan %s", async (profileId, expectedPlan) => {
  const { billing } = await renderOnline(profileId);

  await pressControl("radio", /Yearly/);
  await pressButton("Subscribe yearly");

  expect(billing.purchase).toHaveBeenCalledWith(expectedPlan);
});

test("shows the subscription after a purchase", async () => {
  const { server } = await renderOnline();
  acceptReports(server);

  await pressButton("Subscribe monthly");

  expect(await screen.findByText(/Active until Feb 11, 2027 on the monthly plan/)).toBeVisible();
});

test("lets a subscriber change plan", async () => {
  const { server, billing } = await renderOnline();
  acceptReports(server);
  await pressButton("Subscribe monthly");

  await pressButton("Change plan");
  await pressControl("radio", /Yearly/);
  await pressButton("Subscribe yearly");

  expect(billing.purchase).toHaveBeenLastCalledWith("memberYearly");
});

test("a plan change hides the thanks for the previous purchase", async () => {
  const { server } = await renderOnline();
  acceptReports(server);
  await pressButton("Subscribe monthly");
  await screen.findByText(/You’re all set/);

  await pressButton("Change plan");

  expect(screen.queryByText(/You’re all set/)).toBeNull();
});

test("stops offering plans once the plan has changed", async () => {
  const { server, billing } = await renderOnline();
  acceptReports(server);
  await pressButton("Subscribe monthly");
  billing.purchase.mockResolvedValue({ active: true, expiresAt: getInstantInDays(365) });

  await pressButton("Change plan");
  await pressControl("radio", /Yearly/);
  await pressButton("Subscribe yearly");

  expect(await screen.findByRole("button", { name: "Change plan" })).toBeVisible();
});

test("reports nothing after a cancelled purchase", async () => {
  const { server, billing } = await renderOnline();
  billing.purchase.mockResolvedValue(INACTIVE_STATUS);

  await pressButton("Subscribe monthly");

  expect(server.listRequests(REPORT_ROUTE)).toEqual([]);
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});

test("keeps the status and offers a retry when the store fails", async () => {
  const { billing } = await renderOnline();
  billing.purchase.mockRejectedValue(new ApiError({ code: "billing_unavailable", message: "" }));

  await pressButton("Subscribe monthly");

  expect(screen.getByRole("heading", { name: "12 free days left" })).toBeVisible();
  expect(screen.getByRole("button", { name: "Retry" })).toBeVisible();
});

test("retries a failed report without a second purchase", async () => {
  const { server, billing } = await renderOnline();
  await pressButton("Subscribe monthly");
  acceptReports(server);

  await pressButton("Retry");

  expect(await screen.findByRole("heading", { name: "Subscribed" })).toBeVisible();
  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

test("reports on reconnect a purchase that the server lacks", async () => {
  const { server, billing, setOnline } = await renderApp({ profileId: "emma", route });
  billing.getStatus.mockResolvedValue(ACTIVE_STATUS);
  server.setRoute("GET /sync", () => buildPullResponse());
  acceptReports(server);

  await act(async () => setOnline(true));

  expect(await screen.findByRole("heading", { name: "Subscribed" })).toBeVisible();
});

test.each([
  [ACTIVE_STATUS, "Subscribed"],
  [INACTIVE_STATUS, "The store has no active subscription for this profile."],
])("a restore that returns %j shows %j", async (status, expectedText) => {
  const { server, billing } = await renderOnline();
  acceptReports(server);
  billing.restore.mockResolvedValue(status);

  await pressButton("Restore a purchase");

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test("says why nothing can be bought offline", async () => {
  await renderApp({ profileId: "emma", route });

  expect(screen.getByRole("button", { name: "Subscribe monthly" })).toBeDisabled();
  expect(screen.getByText("You need signal to subscribe or restore.")).toBeVisible();
});

test.each([{ state: "pending" }, { coveredByBarn: true }] as const)(
  "offers no plan to a profile with %j",
  async (overrides) => {
    const records = buildRecords({ profiles: [buildProfile({ id: "emma", ...overrides })] });

    await renderApp({ profileId: "emma", route, records });

    expect(screen.queryByRole("button", { name: /^Subscribe/ })).toBeNull();
  },
);

test("does not sell the current plan again", async () => {
  const { server } = await renderOnline();
  acceptReports(server);
  await pressButton("Subscribe monthly");

  await pressButton("Change plan");
  await pressControl("radio", /Current plan/);

  expect(screen.getByRole("button", { name: "Your current plan" })).toBeDisabled();
});

test.each([
  { profileId: "emma", isConfirmed: false, purchaseCount: 0 },
  { profileId: "emma", isConfirmed: true, purchaseCount: 1 },
  { profileId: "owner", isConfirmed: false, purchaseCount: 1 },
])(
  "in a paused barn, $profileId makes $purchaseCount purchases if a warning gives $isConfirmed",
  async ({ profileId, isConfirmed, purchaseCount }) => {
    const phone = await createFakePhone({ isOnline: true });
    phone.services.confirmAction.mockResolvedValue(isConfirmed);
    phone.billing.purchase.mockResolvedValue(INACTIVE_STATUS);
    const records = buildRecords({ barn: buildBarn({ state: "expired" }) });
    await renderApp({ profileId, route, records, phone });

    await pressButton("Subscribe monthly");

    expect(phone.billing.purchase).toHaveBeenCalledTimes(purchaseCount);
  },
);
