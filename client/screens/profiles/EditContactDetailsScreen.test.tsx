import { screen } from "@testing-library/react-native";

import { fillField, pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

function renderForm(editorId: string, profileId = "emma") {
  return renderApp({
    profileId: editorId,
    route: { name: "EditContactDetails", params: { profileId } },
  });
}

test.each([
  ["emma", "emma", /^Only you, the barn and its trainers see these details/],
  ["owner", "emma", /^Only Emma, the barn and its trainers see these details/],
  ["sarah", "sarah", /^Everyone at the barn sees the phone number/],
  ["owner", "owner", /^Every member sees this number/],
])("tells %s who sees the details of %s", async (editorId, profileId, expectedText) => {
  await renderForm(editorId, profileId);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test("queues only the edited field, with its number as typed", async () => {
  const { listQueuedDrafts } = await renderForm("emma");
  await pressButton("Add an emergency contact");
  await fillField("Their name", "Kate Ward");
  await fillField("Their number", " (845) 555-0177 ");

  await pressButton("Save details");

  const emergencyContacts = [{ name: "Kate Ward", relationship: "", phone: "(845) 555-0177" }];
  expect(listQueuedDrafts()).toEqual([
    { type: "saveContactDetails", payload: { profileId: "emma", emergencyContacts } },
  ]);
});

test("refuses a number that cannot be dialled", async () => {
  await renderForm("emma");
  await fillField("Phone number", "0142");

  await pressButton("Save details");

  expect(screen.getByText("Enter one phone number, with its area code.")).toBeVisible();
});

test("does not let a trainer edit a client's details", async () => {
  await renderForm("sarah");

  expect(screen.getByText("These details can’t be edited")).toBeVisible();
});
