import { screen, userEvent } from "@testing-library/react-native";

import { buildBarn, buildRecords } from "@/testing/builders";
import { buildLevelRecords, buildPolicy } from "@/testing/level-builders";
import { renderApp } from "@/testing/render-app";

test.each([
  [/For riders/, "How do I book a lesson?"],
  [/For trainers/, "How do I set my hours?"],
  [/For barn owners/, "How do people join?"],
  [/More tools/, "Who earns a make-up?"],
  [/Without signal/, "What needs signal?"],
  [/Subscriptions/, "When does the free trial start?"],
  [/Privacy/, "What about crash reports?"],
])("opens the page %s offline", async (name, expectedHeading) => {
  await renderApp({ profileId: "emma", route: { name: "Help", params: undefined } });

  await userEvent.press(screen.getByRole("button", { name }));

  expect(screen.getByRole("heading", { name: expectedHeading })).toBeVisible();
});

test.each([
  ["riders", "Why can’t I book a time?", { bookingPolicy: buildPolicy({ minNoticeHours: 12 }) }],
  ["riders", "How many lessons do I have left?", { barn: buildBarn({ usesPackages: true }) }],
  ["privacy", "Who sees my level?", buildLevelRecords()],
] as const)(
  "the %s page answers “%s” once the barn uses that tool",
  async (topicId, name, overrides) => {
    const route = { name: "HelpTopic", params: { topicId } } as const;

    await renderApp({ profileId: "emma", records: buildRecords(overrides), route });

    expect(screen.getByRole("heading", { name })).toBeVisible();
  },
);
