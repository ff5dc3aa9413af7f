import { createEventInCalendarAsync } from "expo-calendar/legacy";
import { Alert, Platform } from "react-native";

import { addCalendarEvent } from "@/services/device/calendar";
import { NOW_MS } from "@/testing/dates";

const mockRequestPermission = jest.fn();
jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: () => mockRequestPermission(),
}));

const event = {
  title: "Juniper in training",
  location: "Main arena",
  notes: "",
  startDate: new Date(NOW_MS),
  endDate: new Date(NOW_MS),
  allDay: true,
};

function configureSystem(version: string, isGranted: boolean) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  mockRequestPermission.mockResolvedValue({ granted: isGranted });
}

afterEach(() => void jest.clearAllMocks());

test.each([
  ["17.0", 0],
  ["16.7.2", 1],
])(
  "opens the event editor on iOS %s after %i permission requests",
  async (version, requestCount) => {
    configureSystem(version, true);

    await addCalendarEvent(event);

    expect(mockRequestPermission).toHaveBeenCalledTimes(requestCount);
    expect(createEventInCalendarAsync).toHaveBeenCalledWith(event);
  },
);

test("explains a denied permission instead of opening the editor", async () => {
  configureSystem("16.4", false);
  const showAlert = jest.spyOn(Alert, "alert");

  await addCalendarEvent(event);

  expect(showAlert.mock.lastCall?.[0]).toBe("Calendar access is off");
  expect(createEventInCalendarAsync).not.toHaveBeenCalled();
});
