import { createEventInCalendarAsync } from "expo-calendar/legacy";
import { Alert, Linking, Platform } from "react-native";

import { addCalendarEvent } from "@/services/device/calendar";
import { buildCodedError } from "@/testing/coded-error";
import { NOW_MS } from "@/testing/dates";

const mockRequestPermission = jest.fn();
jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: () => mockRequestPermission(),
}));

const EVENT = {
  title: "Juniper in training",
  location: "Main arena",
  notes: "",
  startDate: new Date(NOW_MS),
  endDate: new Date(NOW_MS),
  allDay: true,
};

const showAlert = jest.spyOn(Alert, "alert");

function configureSystem(platform: "ios" | "android", version: string | number, isGranted = true) {
  jest.replaceProperty(Platform, "OS", platform);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  mockRequestPermission.mockResolvedValue({ granted: isGranted });
}

afterEach(() => void jest.clearAllMocks());

test.each([
  ["ios", "17.0", 0],
  ["ios", "16.7.2", 1],
  ["android", 34, 0],
] as const)(
  "opens the event editor on %s %s after %i permission requests",
  async (platform, version, expectedRequestCount) => {
    configureSystem(platform, version);

    await addCalendarEvent(EVENT);

    expect(mockRequestPermission).toHaveBeenCalledTimes(expectedRequestCount);
    expect(createEventInCalendarAsync).toHaveBeenCalledWith(EVENT);
  },
);

test("passes a missing location as an empty string", async () => {
  configureSystem("ios", "17.0");

  await addCalendarEvent({ ...EVENT, location: undefined });

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({ ...EVENT, location: "" });
});

test("rejects if the editor cannot open", async () => {
  configureSystem("ios", "17.0");
  const error = buildCodedError("ERR_EVENT_DIALOG_IN_PROGRESS");
  jest.mocked(createEventInCalendarAsync).mockRejectedValueOnce(error);

  await expect(addCalendarEvent(EVENT)).rejects.toBe(error);
});

describe("a denied permission", () => {
  beforeEach(() => configureSystem("ios", "16.4", false));

  test("is explained instead of opening the editor", async () => {
    await addCalendarEvent(EVENT);

    expect(showAlert.mock.lastCall?.[0]).toBe("Calendar access is off");
    expect(createEventInCalendarAsync).not.toHaveBeenCalled();
  });

  test("leads to the app’s page in Settings", async () => {
    await addCalendarEvent(EVENT);
    const buttons = showAlert.mock.lastCall?.[2];

    buttons?.find(({ text }) => text === "Open Settings")?.onPress?.();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
