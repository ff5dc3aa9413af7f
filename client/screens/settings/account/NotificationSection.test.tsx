import { screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";

import { pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

async function enableNotificationsOnAndroid(apiLevel: number) {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
  await renderApp({ profileId: "emma", route: { name: "Settings", params: undefined } });
  await pressControl("switch", /^Notifications/);
  await screen.findByText("Lesson reminder");
}

test("opens the exact alarm setting on Android 12", async () => {
  const sendIntent = jest.spyOn(Linking, "sendIntent").mockResolvedValue();
  await enableNotificationsOnAndroid(31);

  await pressButton(/On-time reminders/);

  expect(sendIntent).toHaveBeenCalledWith("android.settings.REQUEST_SCHEDULE_EXACT_ALARM");
});

test("offers no exact alarm setting before Android 12", async () => {
  await enableNotificationsOnAndroid(30);

  expect(screen.queryByText("On-time reminders")).toBeNull();
});
