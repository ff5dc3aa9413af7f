import { screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";

import { buildBarn } from "@/testing/builders";
import { fillField, pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import { createSignUpPhone } from "@/testing/sign-up";

jest.mock("expo-constants", () => ({
  expoConfig: { extra: { supportEmail: "support@example.com" } },
}));
jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn().mockResolvedValue({}) }));

async function openBarnCard() {
  const barn = buildBarn({ websiteUrl: "Https://maple.example.com/About" });
  const route = { name: "RequestMembership", params: { role: "client", barn } } as const;
  return renderApp({ profileId: "emma", route, phone: await createSignUpPhone() });
}

test("opens the barn's website with a lowercase scheme", async () => {
  await openBarnCard();

  await pressButton("Visit website");

  expect(openBrowserAsync).toHaveBeenCalledWith("https://maple.example.com/About");
});

test("reports the listing to support with the barn's id", async () => {
  const { services } = await openBarnCard();

  await pressButton("Report this listing");

  expect(services.dialer.composeEmail).toHaveBeenCalledWith({
    recipient: "support@example.com",
    subject: "Report: Maple Stables",
    body: expect.stringContaining("Barn ID: maple"),
  });
});

test("a request with a name alone shows as pending", async () => {
  const { server } = await openBarnCard();

  await fillField("Your name", "Ann Lee");
  await pressButton("Ask to join");

  expect(await screen.findByText("Pending")).toBeVisible();
  expect(server.listRequests("POST /memberships")).toMatchObject([
    { body: { barnId: "maple", role: "client", displayName: "Ann Lee" } },
  ]);
});

test("says when the barn is no longer listed", async () => {
  const { server } = await openBarnCard();
  server.setError("POST /memberships", 404, { code: "not_found" });

  await fillField("Your name", "Ann Lee");
  await pressButton("Ask to join");

  expect(await screen.findByText(/has stopped taking requests/)).toBeVisible();
});
