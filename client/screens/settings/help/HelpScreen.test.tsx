import { screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "@/testing/render-app";

test.each([
  [/For riders/, "How do I book a lesson?"],
  [/For trainers/, "How do I set my hours?"],
  [/For barn owners/, "How do people join?"],
  [/Without signal/, "What needs signal?"],
  [/Subscriptions/, "When does the free month start?"],
  [/Privacy/, "What about crash reports?"],
])("opens the page %s offline", async (name, expectedHeading) => {
  await renderApp({ profileId: "emma", route: { name: "Help", params: undefined } });

  await userEvent.press(screen.getByRole("button", { name }));

  expect(screen.getByRole("heading", { name: expectedHeading })).toBeVisible();
});
