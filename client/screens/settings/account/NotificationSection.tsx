import type { ReactNode } from "react";
import { Linking, Platform } from "react-native";

import { PickerRow } from "@/components/forms/PickerRow";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { Banner } from "@/components/messages/Banner";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useEnableNotifications } from "@/hooks/useEnableNotifications";
import { useProfile } from "@/hooks/useProfileSession";
import { useDeviceState, useRuntime } from "@/hooks/useRuntime";
import { isBarnProfile } from "@/lib/permissions";
import type { Preferences } from "@/stores/device-store";

const ANDROID_12_API_LEVEL = 31;
const EXACT_ALARM_SETTINGS_ACTION = "android.settings.REQUEST_SCHEDULE_EXACT_ALARM";
const LEAD_TIME_OPTIONS = [
  { value: 15, label: "15 minutes before" },
  { value: 30, label: "30 minutes before" },
  { value: 60, label: "1 hour before" },
  { value: 120, label: "2 hours before" },
  { value: 240, label: "4 hours before" },
  { value: 1440, label: "1 day before" },
];

export function NotificationSection(): ReactNode {
  const runtime = useRuntime();
  const hasLessons = !isBarnProfile(useProfile());
  const preferences = useDeviceState((state) => state.preferences);
  const isEnabled = preferences.notificationsEnabled === true;
  const needsAlarmPermission =
    Platform.OS === "android" && Platform.Version >= ANDROID_12_API_LEVEL;
  const enableNotifications = useEnableNotifications();
  const updatePreferences = useAction((changes: Partial<Preferences>) =>
    runtime.updatePreferences(changes),
  );

  function setEnabled(isOn: boolean): void {
    if (isOn) enableNotifications.run();
    else updatePreferences.run({ notificationsEnabled: false });
  }

  return (
    <Section title="On this phone">
      <RowGroup>
        <SwitchRow
          title="Notifications"
          subtitle={hasLessons ? "Changes and lesson reminders" : "Requests and changes"}
          leading={<IconTile icon="notifications-outline" />}
          isOn={isEnabled}
          onChange={setEnabled}
        />
        {isEnabled && hasLessons && (
          <PickerRow
            title="Lesson reminder"
            icon="alarm-outline"
            options={LEAD_TIME_OPTIONS}
            value={preferences.reminderLeadMinutes}
            onChange={(reminderLeadMinutes) => updatePreferences.run({ reminderLeadMinutes })}
          />
        )}
        {isEnabled && hasLessons && needsAlarmPermission && (
          <ListRow
            title="On-time reminders"
            subtitle="Allow Tackboard’s alarms, or reminders can be an hour late"
            leading={<IconTile icon="timer-outline" />}
            onPress={() => void Linking.sendIntent(EXACT_ALARM_SETTINGS_ACTION)}
          />
        )}
      </RowGroup>
      {enableNotifications.isDenied && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          message="Your phone’s settings block notifications. Messages still reach your inbox."
          action={{ label: "Allow", onPress: () => void Linking.openSettings() }}
        />
      )}
      <ErrorBanner message={enableNotifications.errorMessage ?? updatePreferences.errorMessage} />
    </Section>
  );
}
