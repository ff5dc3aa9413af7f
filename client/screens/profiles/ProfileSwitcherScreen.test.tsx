import { screen } from "@testing-library/react-native";

import { buildBarn, buildProfile, buildRecords } from "@/testing/builders";
import { pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import { findTabHeader } from "@/testing/sign-up";

function renderSwitcher() {
  const otherRecords = buildRecords({
    barn: buildBarn({ id: "fox", name: "Fox Hollow" }),
    profiles: [buildProfile({ id: "leo", barnId: "fox", state: "pending" })],
  });
  return renderApp({
    profileId: "emma",
    route: { name: "ProfileSwitcher", params: undefined },
    otherProfiles: [
      { profileId: "leo", records: otherRecords },
      { profileId: "sarah", records: buildRecords() },
    ],
  });
}

test("groups the profiles by barn, each with its status", async () => {
  await renderSwitcher();

  const [first, second, third] = screen.getAllByRole("radio");
  expect(first).toHaveAccessibleName("Emma Ward, Client, Maple Stables, Trial · 12 days");
  expect(second).toHaveAccessibleName("Sarah Cole, Trainer, Maple Stables, Trial · 12 days");
  expect(third).toHaveAccessibleName("Leo Grant, Client, Fox Hollow, Pending");
});

test("marks the active profile", async () => {
  await renderSwitcher();

  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName(/Emma Ward/);
});

test("switches profile while offline", async () => {
  await renderSwitcher();

  await pressControl("radio", /Sarah Cole/);

  expect(await findTabHeader("Sarah")).toBeVisible();
});

test.each([
  ["Add a profile", "How will you use it?"],
  ["Sign in with email", "Sign in"],
])("%s opens its screen", async (label, expectedHeading) => {
  await renderSwitcher();

  await pressButton(label);

  expect(screen.getByRole("heading", { name: expectedHeading })).toBeVisible();
});
