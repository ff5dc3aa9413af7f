import { screen } from "@testing-library/react-native";

import { fillField, pickOption, pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import { findTabHeader } from "@/testing/sign-up";

function renderEditor() {
  return renderApp({ profileId: "owner", route: { name: "EditListing", params: undefined } });
}

async function saveListing() {
  await pressButton("Save listing");
  await findTabHeader("Maple Stables");
}

test("saves the listing while offline", async () => {
  const { listQueuedDrafts } = await renderEditor();

  await fillField("Website (optional)", "maple.example.com");
  await fillField("Add your own", "Vaulting");
  await pressButton("Add category");
  await saveListing();

  expect(listQueuedDrafts()).toEqual([
    {
      type: "saveBarn",
      payload: {
        websiteUrl: "https://maple.example.com",
        categoryIds: ["jumping"],
        newCategoryNames: ["Vaulting"],
      },
    },
  ]);
});

test("changes the time zone", async () => {
  const { listQueuedDrafts } = await renderEditor();

  await pickOption(/Time zone/, "Amsterdam");
  await saveListing();

  expect(listQueuedDrafts()).toMatchObject([{ payload: { timeZone: "Europe/Amsterdam" } }]);
});

test("refuses a website that is not http(s) without asking the server", async () => {
  const { listQueuedDrafts } = await renderEditor();

  await fillField("Website (optional)", "ftp://maple.example.com");
  await pressButton("Save listing");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Enter a web address/);
  expect(listQueuedDrafts()).toEqual([]);
});

test("keeps the edits when the user declines to discard them", async () => {
  const { services } = await renderEditor();
  services.confirmAction.mockResolvedValue(false);

  await fillField("Barn name", "Maple Farm");
  await pressButton("Back");

  expect(screen.getByLabelText("Barn name")).toHaveDisplayValue("Maple Farm");
});
