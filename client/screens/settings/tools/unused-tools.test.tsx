// A barn that has set up no optional feature must not meet one outside More tools.
import { screen } from "@testing-library/react-native";

import {
  buildBooking,
  buildGroupClass,
  buildHorse,
  buildProfile,
  buildRecords,
} from "@/testing/builders";
import { pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import type { StackRoute } from "@/types/routes";

const TOOL_PATTERN =
  /level|package|tuition|make-up|credit|waive|to bill|booking rules|who can sign up|shared|sharing|share this/i;

const records = buildRecords({
  profiles: [buildProfile({ id: "leo", displayName: "Leo Grant" })],
  horses: [buildHorse({ id: "comet", ownerProfileId: "owner" })],
  bookings: [buildBooking({ id: "lesson" }), buildBooking({ id: "past", date: "2027-01-05" })],
  groupClasses: [buildGroupClass({ id: "class", start: "15:00", end: "16:00" })],
});

function listToolTexts() {
  return screen.queryAllByText(TOOL_PATTERN).map(({ props }) => props.children);
}

test.each<[string, StackRoute]>([
  ["owner", { name: "Menu", params: undefined }],
  ["owner", { name: "Settings", params: undefined }],
  ["owner", { name: "MemberDetail", params: { profileId: "emma" } }],
  ["owner", { name: "LinkMember", params: { profileId: "emma", counterpartId: "leo" } }],
  ["owner", { name: "ImportRiders", params: undefined }],
  ["owner", { name: "EditHorse", params: { horseId: "comet" } }],
  ["owner", { name: "CreateGroupClass", params: {} }],
  ["owner", { name: "GroupClassDetail", params: { groupClassId: "class" } }],
  ["owner", { name: "BookingDetail", params: { bookingId: "past" } }],
  ["owner", { name: "Help", params: undefined }],
  ["owner", { name: "HelpTopic", params: { topicId: "barnOwners" } }],
  ["sarah", { name: "HelpTopic", params: { topicId: "trainers" } }],
  ["emma", { name: "Settings", params: undefined }],
  ["emma", { name: "HelpTopic", params: { topicId: "riders" } }],
  ["emma", { name: "HelpTopic", params: { topicId: "offline" } }],
  ["emma", { name: "HelpTopic", params: { topicId: "privacy" } }],
])("%s meets no tool on %j", async (profileId, route) => {
  await renderApp({ profileId, records, route });

  expect(screen.getByRole("button", { name: "Back" })).toBeVisible();
  expect(listToolTexts()).toEqual([]);
});

test("a fresh install names no tool", async () => {
  await renderApp({ profileId: null });

  expect(screen.getByText("How will you use it?")).toBeVisible();
  expect(listToolTexts()).toEqual([]);
});

test("the set-up checklist names no tool", async () => {
  await renderApp({ profileId: "owner" });

  expect(screen.getByText("Set up your barn")).toBeVisible();
  expect(listToolTexts()).toEqual([]);
});

test.each(["owner", "emma"])("a cancellation by %s names no tool", async (profileId) => {
  const route = { name: "BookingDetail", params: { bookingId: "lesson" } } as const;
  await renderApp({ profileId, records, route });

  await pressButton("Cancel booking");

  expect(listToolTexts()).toEqual([]);
});

test("a rider’s statement names no tool", async () => {
  await renderApp({ profileId: "owner", records });
  await pressControl("tab", "History");
  await pressControl("radio", "By rider");

  await pressButton(/Emma Ward/);

  expect(await screen.findByRole("button", { name: "Share as PDF" })).toBeVisible();
  expect(listToolTexts()).toEqual([]);
});

test("the class form asks who can sign up once staff ask for more options", async () => {
  await renderApp({ profileId: "owner", records, route: { name: "CreateGroupClass", params: {} } });

  await pressButton("More options");

  expect(screen.getByRole("button", { name: /^Who can sign up/ })).toBeVisible();
});
