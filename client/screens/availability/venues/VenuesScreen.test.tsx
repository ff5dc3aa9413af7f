import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const route = { name: "Venues", params: undefined } as const;

test("shows a new venue in the list after it is saved", async () => {
  await renderApp({ profileId: "owner", route });

  await pressButton("Add a venue");
  fireEvent.changeText(screen.getByLabelText("Name"), " Beach ");
  await pressButton("Increase Capacity");
  await userEvent.press(screen.getByRole("switch", { name: /Off-site/ }));
  await pressButton("Save venue");

  expect(await screen.findByRole("button", { name: /Beach/ })).toHaveTextContent(
    /Off-site · Up to 7 riders/,
  );
});

test("shows the empty state after the last venue is deleted", async () => {
  await renderApp({ profileId: "owner", route });

  await pressButton(/Main arena/);
  await pressButton("Delete venue");

  expect(await screen.findByRole("heading", { name: "No venues yet" })).toBeVisible();
});
