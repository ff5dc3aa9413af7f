import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Alert, Linking, Platform } from "react-native";

import type { CalendarEvent } from "@/services/services";

/** Opens the system's own event editor, which needs access to the calendar only before iOS 17. */
export async function addCalendarEvent(event: CalendarEvent): Promise<void> {
  const needsPermission = Platform.OS === "ios" && Number.parseInt(Platform.Version, 10) < 17;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) {
    Alert.alert(
      "Calendar access is off",
      "Allow it in Settings to add bookings to your calendar.",
      [
        { text: "Not now", style: "cancel" },
        { text: "Open Settings", onPress: () => void Linking.openSettings() },
      ],
    );
    return;
  }
  // The iOS module declares `location` as a non-optional string.
  await createEventInCalendarAsync({ ...event, location: event.location ?? "" });
}
