import { act, fireEvent, screen } from "@testing-library/react-native";

import type { BarnRecords, Role } from "@/lib/core/records";
import { buildBarn, buildProfile, buildRecords } from "@/testing/builders";
import { createFakePhone } from "@/testing/fake-phone";
import { renderApp } from "@/testing/render-app";

const APPROVAL_ROUTE = "POST /memberships/nora/approve";
const TOM = buildProfile({ id: "tom", role: "trainer", displayName: "Tom Reyes" });

async function renderRequest(role: Role, overrides: Partial<BarnRecords> = {}) {
  const applicant = buildProfile({ id: "nora", role, displayName: "Nora Patel", state: "pending" });
  return renderApp({
    profileId: "owner",
    records: buildRecords({ ...overrides, profiles: [applicant, ...(overrides.profiles ?? [])] }),
    route: { name: "Tabs", params: { screen: "Network" } },
    phone: await createFakePhone({ isOnline: true }),
  });
}

test.each([
  { role: "trainer", trainerProfileId: null },
  { role: "client", trainerProfileId: "sarah" },
] as const)(
  "approves a $role in one tap in a barn with one trainer",
  async ({ role, trainerProfileId }) => {
    const { server } = await renderRequest(role);

    await act(async () => fireEvent.press(screen.getByRole("button", { name: "Approve" })));

    expect(server.listRequests(APPROVAL_ROUTE)).toMatchObject([{ body: { trainerProfileId } }]);
  },
);

test("asks before giving a client without a horse a trainer who offers only training", async () => {
  const sarah = buildProfile({ id: "sarah", role: "trainer", offersLessons: false });
  const { server } = await renderRequest("client", { profiles: [sarah] });

  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Approve" })));

  expect(screen.getByRole("radio", { name: /Offers only training/ })).toBeVisible();
  expect(server.listRequests(APPROVAL_ROUTE)).toEqual([]);
});

test("approves a client with the trainer chosen from several", async () => {
  const { server } = await renderRequest("client", { profiles: [TOM] });

  fireEvent.press(screen.getByRole("button", { name: "Approve" }));
  await act(async () => fireEvent.press(screen.getByRole("radio", { name: /Tom Reyes/ })));

  expect(server.listRequests(APPROVAL_ROUTE)).toMatchObject([
    { body: { trainerProfileId: "tom" } },
  ]);
});

test.each([
  { isConfirmed: true, requestCount: 1 },
  { isConfirmed: false, requestCount: 0 },
])(
  "sends $requestCount rejections when the confirmation gives $isConfirmed",
  async ({ isConfirmed, requestCount }) => {
    const { server, services } = await renderRequest("client");
    services.confirmAction.mockResolvedValue(isConfirmed);

    await act(async () => fireEvent.press(screen.getByRole("button", { name: "Decline" })));

    expect(server.listRequests("POST /memberships/nora/reject")).toHaveLength(requestCount);
  },
);

test("says why a paused barn cannot answer", async () => {
  await renderRequest("client", { barn: buildBarn({ state: "expired" }) });

  expect(screen.getByText("Renew to answer this request.")).toBeVisible();
});
