import { screen } from "@testing-library/react-native";

import { buildProfile, buildRecords } from "@/testing/builders";
import { fillField, pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import { findTabHeader } from "@/testing/sign-up";

function renderEditor(editorId: string, profileId: string, records = buildRecords()) {
  return renderApp({
    profileId: editorId,
    records,
    route: { name: "EditProfile", params: { profileId } },
  });
}

test.each(["emma", "owner"])("%s renames a client while offline", async (editorId) => {
  const { listQueuedDrafts } = await renderEditor(editorId, "emma");

  await fillField("Name", " Emma Lee ");
  await pressButton("Save profile");

  await findTabHeader("Maple Stables");
  expect(listQueuedDrafts()).toEqual([
    {
      type: "saveProfile",
      payload: { id: "emma", displayName: "Emma Lee" },
    },
  ]);
});

test("a trainer must offer lessons or training", async () => {
  await renderEditor("sarah", "sarah");

  await pressControl("checkbox", /Lessons/);
  await pressControl("checkbox", /Training/);
  await pressButton("Save profile");

  expect(await screen.findByRole("alert")).toHaveTextContent("Choose lessons, training or both.");
});

test("a read-only member cannot save", async () => {
  await renderEditor(
    "emma",
    "emma",
    buildRecords({ profiles: [buildProfile({ id: "emma", state: "expired" })] }),
  );

  expect(screen.getByRole("button", { name: "Save profile" })).toBeDisabled();
  expect(screen.getByText(/Your profile is read-only/)).toBeVisible();
});

test("shows a message for a profile that no longer exists", async () => {
  await renderEditor("owner", "missing");

  expect(screen.getByRole("heading", { name: "This profile can’t be edited" })).toBeVisible();
});
