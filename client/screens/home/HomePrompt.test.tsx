import { screen, userEvent } from "@testing-library/react-native";

import { buildBooking, buildRecords } from "@/testing/builders";
import { renderApp } from "@/testing/render-app";

const records = buildRecords({ bookings: [buildBooking({ seriesId: "series", repeatWeeks: 1 })] });

test("suggests nothing before the first booking", async () => {
  await renderApp({ profileId: "emma", email: null });

  expect(screen.queryByRole("button", { name: "Not now" })).toBeNull();
});

test("suggests only an email to an account that has none", async () => {
  await renderApp({ profileId: "emma", records, email: null });

  expect(await screen.findByRole("button", { name: /Add your email/ })).toBeVisible();
  expect(screen.getAllByRole("button", { name: "Not now" })).toHaveLength(1);
});

test("suggests reminders to an account that has an email", async () => {
  await renderApp({ profileId: "emma", records, email: "emma@example.com" });

  expect(await screen.findByRole("button", { name: /Turn on reminders/ })).toBeVisible();
});

test("turns reminders on", async () => {
  const { runtime } = await renderApp({ profileId: "emma", records });

  await userEvent.press(screen.getByRole("button", { name: /Turn on reminders/ }));

  expect(runtime.store.getState().preferences.notificationsEnabled).toBe(true);
  expect(screen.queryByText("Turn on reminders")).toBeNull();
});

test("offers to extend an ending series once the earlier prompt is dismissed", async () => {
  await renderApp({ profileId: "emma", records });

  await userEvent.press(screen.getByRole("button", { name: "Not now" }));

  expect(await screen.findByRole("button", { name: /Add more weeks/ })).toHaveTextContent(
    /Jumping: the last one is tomorrow/,
  );
});
