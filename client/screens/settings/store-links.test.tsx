import { screen, userEvent } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";

import { pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn().mockResolvedValue({}) }));
jest.mock("expo-constants", () => ({
  expoConfig: {
    version: "1.1.0",
    ios: { buildNumber: "42" },
    extra: {
      supportEmail: "support@example.com",
      privacyPolicyUrl: "https://example.com/privacy",
      termsUrl: "https://example.com/terms",
      accountDeletionUrl: "https://example.com/delete",
    },
  },
}));

function openScreen(name: "Welcome" | "Help" | "Subscription" | "Settings") {
  return renderApp({ profileId: "emma", route: { name, params: undefined } });
}

afterEach(() => void jest.mocked(openBrowserAsync).mockClear());

test.each([
  ["Welcome", "Privacy policy", "https://example.com/privacy"],
  ["Help", "Privacy policy", "https://example.com/privacy"],
  ["Subscription", "Terms of use", "https://example.com/terms"],
  ["Settings", "Request deletion on the web", "https://example.com/delete"],
] as const)("%s links “%s” to %s", async (screenName, label, expectedUrl) => {
  await openScreen(screenName);

  await userEvent.press(await screen.findByText(label));

  expect(openBrowserAsync).toHaveBeenCalledWith(expectedUrl);
});

test("an email to support names the profile and the build", async () => {
  const { services } = await openScreen("Help");

  await pressButton(/Contact support/);

  expect(services.dialer.composeEmail.mock.lastCall).toMatchObject([
    { recipient: "support@example.com", body: "\n\nProfile ID: emma\nVersion: 1.1.0 (42)\n" },
  ]);
});
