import { screen } from "@testing-library/react-native";

import { pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import { findTabHeader } from "@/testing/sign-up";

const route = { name: "Welcome", params: undefined } as const;

test("has no back button on a fresh install", async () => {
  await renderApp({ profileId: null });

  expect(screen.getByRole("heading", { name: "How will you use it?" })).toBeVisible();
  expect(screen.queryByRole("button", { name: "Back" })).toBeNull();
});

test("goes back to the active profile", async () => {
  await renderApp({ profileId: "emma", route });

  await pressButton("Back");

  expect(await findTabHeader("Emma")).toBeVisible();
});

test("does not ask an owner for an email that the active account already has", async () => {
  await renderApp({ profileId: "emma", email: "ann@example.com", route });

  await pressButton(/I run a barn/);

  expect(await screen.findByLabelText("Barn name")).toBeVisible();
  expect(screen.getByText("ann@example.com")).toBeVisible();
});
