import { act, screen, waitFor } from "@testing-library/react-native";

import { listDates } from "@/lib/core/dates";
import {
  buildBooking,
  buildGroupClass,
  buildHorse,
  buildProfile,
  buildRecords,
} from "@/testing/builders";
import { MONDAY } from "@/testing/dates";
import { pickOption, pressButton, scrollList } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

describe("today", () => {
  const records = buildRecords({
    groupClasses: [buildGroupClass({ id: "class", date: MONDAY })],
    bookings: [
      buildBooking({ date: MONDAY, groupClassId: "class" }),
      buildBooking({ date: MONDAY, start: "07:00", end: "08:00", horseName: "Dot" }),
      buildBooking({ date: MONDAY, start: "15:00", end: "16:00", horseName: "Clover" }),
      buildBooking({ date: MONDAY, kind: "training", start: null, end: null, horseName: "Finn" }),
      buildBooking({ horseName: "Biscuit" }),
    ],
  });

  test("counts the lessons and classes that are left", async () => {
    await renderApp({ profileId: "owner", records });

    expect(screen.getByText("1 lesson and 1 class left today")).toBeVisible();
  });

  test.each([
    { time: "14:00", expectedText: /Next · 3:00\sPM.*Emma Ward on Clover/ },
    { time: "15:10", expectedText: /Now · until 4:00\sPM.*Emma Ward on Clover/ },
    { time: "21:00", expectedText: /Next · Tomorrow, 10:00\sAM.*Emma Ward on Biscuit/ },
  ])("highlights what is next at $time", async ({ time, expectedText }) => {
    jest.setSystemTime(Date.parse(`${MONDAY}T${time}:00-05:00`));

    await renderApp({ profileId: "sarah", records });

    expect(screen.getByRole("button", { name: /^(Next|Now) · / })).toHaveTextContent(expectedText);
  });

  test("shows a class as one card, without its seats", async () => {
    await renderApp({ profileId: "sarah", records });

    expect(screen.getByRole("button", { name: /Pony club · 1 of 4/ })).toBeVisible();
    expect(screen.queryByText("Emma Ward")).toBeNull();
  });

  test("lists only the lessons that have not ended", async () => {
    await renderApp({ profileId: "sarah", records });

    expect(screen.getByText("Emma Ward on Clover")).toBeVisible();
    expect(screen.queryByText("Emma Ward on Dot")).toBeNull();
  });

  test("lists lessons, then training days, then suggestions", async () => {
    await renderApp({ profileId: "owner", records });

    const [first, second, third] = screen.getAllByRole("button", {
      name: /on Clover|in training|Turn on/,
    });

    expect(first).toHaveTextContent(/on Clover/);
    expect(second).toHaveTextContent(/in training/);
    expect(third).toHaveTextContent(/Turn on notifications/);
  });

  test("advances the date when midnight passes", async () => {
    jest.setSystemTime(Date.parse("2027-01-11T23:59:30-05:00"));
    await renderApp({ profileId: "owner", records });

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText("Barn · Tue, Jan 12")).toBeVisible();
    expect(screen.getByText("1 lesson left today")).toBeVisible();
  });
});

test("shows a trainer their own horse's training day with another trainer", async () => {
  const records = buildRecords({
    profiles: [buildProfile({ id: "tom", role: "trainer" })],
    bookings: [
      buildBooking({
        kind: "training",
        start: null,
        end: null,
        clientProfileId: "tom",
        horseName: "Finn",
      }),
    ],
  });

  await renderApp({ profileId: "tom", records });

  expect(screen.getByRole("button", { name: /Finn in training/ })).toHaveTextContent(/Sarah Cole/);
});

describe("Needs you", () => {
  const records = buildRecords({
    profiles: [
      buildProfile({ displayName: "Nora Patel", state: "pending" }),
      buildProfile({ displayName: "Leo Grant" }),
      buildProfile({ displayName: "Tom Reyes", role: "trainer", state: "expired" }),
    ],
    horses: [buildHorse({ ownerProfileId: "owner" })],
    bookings: [buildBooking()],
  });

  test.each([
    "Asked to join as a client",
    "Leo Grant needs a trainer",
    "Tom Reyes can’t take bookings",
    "1 rider needs a horse",
  ])("tells the barn: %s", async (expectedText) => {
    await renderApp({ profileId: "owner", records });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test("assigns a client's trainer without leaving Home", async () => {
    const { listQueuedDrafts } = await renderApp({
      profileId: "owner",
      records: { ...buildRecords(), assignments: [] },
    });

    await pickOption(/Emma Ward needs a trainer/, /Sarah Cole/);

    await waitFor(() =>
      expect(listQueuedDrafts()).toEqual([
        {
          type: "assignClientTrainer",
          payload: { clientProfileId: "emma", trainerProfileId: "sarah" },
        },
      ]),
    );
  });

  test("counts the clients without a trainer after the first two", async () => {
    const profiles = ["ava", "leo", "mia"].map((id) => buildProfile({ id }));

    await renderApp({ profileId: "owner", records: buildRecords({ profiles }) });

    expect(screen.getByText("1 more client needs a trainer")).toBeVisible();
  });

  test("suggests inviting a trainer when there is none to assign", async () => {
    const profiles = buildRecords().profiles.filter(({ role }) => role !== "trainer");

    await renderApp({
      profileId: "owner",
      records: { ...buildRecords(), profiles, assignments: [] },
    });

    expect(screen.getByText("Invite one, or add yourself if you teach")).toBeVisible();
  });

  test("shows one of several requests, with a link to all", async () => {
    const profiles = ["nora", "dana"].map((id) => buildProfile({ id, state: "pending" }));

    await renderApp({ profileId: "owner", records: buildRecords({ profiles }) });

    expect(screen.getAllByText("Asked to join as a client")).toHaveLength(1);
    expect(screen.getByRole("button", { name: "See 2 requests" })).toBeVisible();
  });

  test("tells a trainer only about horses", async () => {
    await renderApp({ profileId: "sarah", records });

    expect(screen.getByText("1 rider needs a horse")).toBeVisible();
    expect(screen.queryByText(/Asked to join|needs a trainer|can’t take bookings/)).toBeNull();
  });
});

describe("New class", () => {
  test("opens the form before the barn has a client", async () => {
    const records = buildRecords();
    const profiles = records.profiles.filter(({ role }) => role !== "client");
    await renderApp({ profileId: "owner", records: { ...records, profiles, assignments: [] } });

    await pressButton("New class");

    expect(screen.getByRole("button", { name: "Create class" })).toBeEnabled();
  });

  test("is hidden from a trainer who offers no lessons", async () => {
    const profiles = [buildProfile({ id: "sarah", role: "trainer", offersLessons: false })];

    await renderApp({ profileId: "sarah", records: buildRecords({ profiles }) });

    expect(screen.queryByRole("button", { name: "New class" })).toBeNull();
  });
});

describe("the set-up checklist", () => {
  test("shows the join code", async () => {
    await renderApp({ profileId: "owner" });

    expect(screen.getByText("K7M 4QX")).toBeVisible();
  });

  test("offers only the steps that are left", async () => {
    await renderApp({ profileId: "owner" });

    expect(screen.getAllByText("Done")).toHaveLength(3);
    expect(screen.getByRole("button", { name: /Book the first lesson/ })).toBeVisible();
  });

  test("ends with the first booking", async () => {
    await renderApp({ profileId: "owner", records: buildRecords({ bookings: [buildBooking()] }) });

    expect(screen.queryByText("Set up your barn")).toBeNull();
  });

  test("can be shown again after it was hidden", async () => {
    await renderApp({ profileId: "owner" });
    await pressButton("Hide");

    await pressButton("Show the set-up steps");

    expect(await screen.findByRole("heading", { name: "Set up your barn" })).toBeVisible();
  });

  test("can be hidden", async () => {
    await renderApp({ profileId: "owner" });

    await pressButton("Hide");

    expect(await screen.findByRole("heading", { name: "No bookings yet" })).toBeVisible();
  });
});

test("lists bookings beyond the first hundred as the list is scrolled", async () => {
  const bookings = listDates(MONDAY, 120).map((date, index) =>
    buildBooking({ date, horseName: `Pony ${index + 1}` }),
  );
  await renderApp({ profileId: "owner", records: buildRecords({ bookings }) });

  scrollList("Your schedule", 10_000);
  scrollList("Your schedule", 13_000);

  expect(await screen.findByText("Emma Ward on Pony 120")).toBeVisible();
});
