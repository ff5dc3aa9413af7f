import { screen } from "@testing-library/react-native";

import {
  buildBarn,
  buildBooking,
  buildMetadata,
  buildProfile,
  buildRecords,
} from "@/testing/builders";
import { FRIDAY, TUESDAY, WEDNESDAY } from "@/testing/dates";
import { pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

function renderMember(viewerId: string, profileId: string, records = buildRecords()) {
  return renderApp({
    profileId: viewerId,
    records,
    route: { name: "MemberDetail", params: { profileId } },
  });
}

test("lets the barn assign a trainer while offline", async () => {
  const { listQueuedDrafts } = await renderMember(
    "owner",
    "emma",
    buildRecords({ assignments: [] }),
  );

  await pressButton("Assign a trainer");
  await pressControl("radio", /Sarah Cole/);

  expect(await screen.findByRole("button", { name: /Sarah Cole/ })).toBeVisible();
  expect(listQueuedDrafts()).toEqual([
    {
      type: "assignClientTrainer",
      payload: { clientProfileId: "emma", trainerProfileId: "sarah" },
    },
  ]);
});

test.each([
  {
    viewerId: "owner",
    profileId: "sarah",
    expected: ["Edit name and offers", "Lesson hours", "Horse limits", "Remove from the barn"],
  },
  {
    viewerId: "sarah",
    profileId: "sarah",
    expected: ["Edit name and offers", "Lesson hours", "Horse limits"],
  },
  { viewerId: "emma", profileId: "emma", expected: ["Edit name"] },
  { viewerId: "sarah", profileId: "emma", expected: [] },
  { viewerId: "emma", profileId: "sarah", expected: [] },
])("offers $viewerId $expected for $profileId", async ({ viewerId, profileId, expected }) => {
  await renderMember(viewerId, profileId);

  const titles = screen.queryAllByText(/^(Edit name|Lesson hours|Horse limits|Remove from)/);
  expect(titles.map(({ props }) => props.children)).toEqual(expected);
});

test("offers no change while the barn is paused", async () => {
  await renderMember("owner", "emma", buildRecords({ barn: buildBarn({ state: "expired" }) }));

  expect(screen.getByText(/^Barn paused\./)).toBeVisible();
  expect(screen.queryByRole("button", { name: /Book|Change|Edit|Remove|Add a horse/ })).toBeNull();
});

test.each([
  { viewerId: "owner", state: "pending", expectedText: "Approve" },
  { viewerId: "owner", state: "rejected", expectedText: /declined or withdrawn/ },
  { viewerId: "sarah", state: "removed", expectedText: /Past bookings stay in History/ },
  { viewerId: "emma", state: "active", expectedText: /bookings and horses are private/ },
  { viewerId: "leo", state: "pending", expectedText: "Waiting for approval" },
  { viewerId: "leo", state: "removed", expectedText: "No longer a member" },
] as const)(
  "shows $viewerId $expectedText for a client in state $state",
  async ({ viewerId, state, expectedText }) => {
    await renderMember(
      viewerId,
      "leo",
      buildRecords({ profiles: [buildProfile({ id: "leo", state })] }),
    );

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

test("shows the barn's card for the barn profile", async () => {
  await renderMember("emma", "owner");

  expect(screen.getByText("Hudson Valley, NY")).toBeVisible();
});

test("says that an unknown profile is not in the barn", async () => {
  await renderMember("owner", "unknown");

  expect(screen.getByText("Not in this barn")).toBeVisible();
});

test("lists all upcoming bookings by month", async () => {
  const bookings = [TUESDAY, WEDNESDAY, FRIDAY, "2027-02-02"].map((date) => buildBooking({ date }));
  await renderMember("owner", "emma", buildRecords({ bookings }));

  await pressButton("See all");

  expect(await screen.findByRole("heading", { name: "February 2027" })).toBeVisible();
});

test("lists all clients of a trainer", async () => {
  const profiles = ["Ava", "Ben", "Cy", "Di", "Zoë"].map((displayName) =>
    buildProfile({ displayName }),
  );
  const assignments = profiles.map(({ id }) => ({
    ...buildMetadata(),
    clientProfileId: id,
    trainerProfileId: "sarah",
  }));
  await renderMember("owner", "sarah", buildRecords({ profiles, assignments }));

  await pressButton("All clients");

  expect(await screen.findByText("Zoë")).toBeVisible();
});
