import { screen } from "@testing-library/react-native";

import { createFakePhone } from "@/testing/fake-phone";
import { pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

jest.mock("expo-constants", () => ({
  expoConfig: { extra: { supportEmail: "support@example.com" } },
}));

async function renderWithoutBilling() {
  const phone = await createFakePhone();
  phone.billing.isAvailable = false;
  const route = { name: "Subscription", params: undefined } as const;
  await renderApp({ profileId: "emma", route, phone });
  return phone.services.dialer;
}

test("offers no plan and no restore", async () => {
  await renderWithoutBilling();

  expect(screen.queryByRole("radio")).toBeNull();
  expect(screen.queryByRole("button", { name: /Subscribe monthly|Restore/ })).toBeNull();
});

test("prefills an email to support with the profile's id", async () => {
  const dialer = await renderWithoutBilling();

  await pressButton("Email us to subscribe");

  expect(dialer.composeEmail).toHaveBeenCalledWith({
    recipient: "support@example.com",
    subject: "Tackboard subscription for Emma Ward",
    body: expect.stringContaining("Profile ID: emma"),
  });
});

test("shows the address on a device without a mail app", async () => {
  const dialer = await renderWithoutBilling();
  dialer.composeEmail.mockResolvedValue(false);

  await pressButton("Email us to subscribe");

  expect(screen.getByText(/Write to support@example\.com/)).toBeVisible();
});
