import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useAccountEmail } from "@/hooks/accounts/useAccountEmail";
import { useBarnTime } from "@/hooks/useClock";
import { useEnableNotifications } from "@/hooks/useEnableNotifications";
import { useCanWrite } from "@/hooks/usePermissions";
import { useProfile, useProfileState, useRecords } from "@/hooks/useProfileSession";
import { useDeviceState } from "@/hooks/useRuntime";
import { getBookingTitle } from "@/lib/bookings/descriptions";
import { type EndingSeries, listEndingSeries } from "@/lib/bookings/series/series";
import { isBarnProfile } from "@/lib/permissions";
import { type Prompt, PromptCard } from "@/screens/home/PromptCard";
import { usePromptDismissal } from "@/screens/home/usePromptDismissal";
import { formatDatePhrase } from "@/services/locale";

const EMAIL_PROMPT_ID = "addEmail";

/** Shows the most important suggestion that the user has not dismissed. */
export function HomePrompt(): ReactNode {
  const { isDismissed, dismissPrompt } = usePromptDismissal();
  const hasBookings = useRecords().bookings.length > 0;
  const hasWriteAccess = useCanWrite();
  const emailPrompt = useEmailPrompt(hasBookings && !isDismissed(EMAIL_PROMPT_ID));
  const remindersPrompt = useRemindersPrompt(hasBookings && hasWriteAccess);
  const seriesPrompts = useSeriesPrompts(hasWriteAccess);
  const prompt = [emailPrompt, remindersPrompt, ...seriesPrompts].find(
    (candidate) => candidate && !isDismissed(candidate.id),
  );
  return prompt && <PromptCard prompt={prompt} onDismiss={() => dismissPrompt(prompt.id)} />;
}

function useEmailPrompt(isEnabled: boolean): Prompt | null {
  const navigation = useNavigation();
  const email = useAccountEmail();
  const isSignedOut = useProfileState(({ syncStatus }) => syncStatus === "signedOut");
  if (!isEnabled || email !== null || isSignedOut) return null;
  return {
    id: EMAIL_PROMPT_ID,
    icon: "mail-outline",
    title: "Add your email",
    message: "Keep your bookings if you change phones",
    onAccept: () => navigation.navigate("Email", { purpose: "addEmail" }),
  };
}

function useRemindersPrompt(isEnabled: boolean): Prompt | null {
  const viewer = useProfile();
  const enableNotifications = useEnableNotifications();
  const hasAnswered = useDeviceState(
    ({ preferences }) => preferences.notificationsEnabled !== null,
  );
  if (!isEnabled || hasAnswered) return null;
  const text = isBarnProfile(viewer)
    ? { title: "Turn on notifications", message: "Hear when someone joins" }
    : { title: "Turn on reminders", message: "Get one before each lesson" };
  return {
    ...text,
    id: "enableReminders",
    icon: "notifications-outline",
    onAccept: enableNotifications.run,
  };
}

function useSeriesPrompts(isEnabled: boolean): Prompt[] {
  const navigation = useNavigation();
  const records = useRecords();
  const profile = useProfile();
  const today = useBarnTime().date;

  function buildPrompt({ seriesId, lastOccurrence }: EndingSeries): Prompt {
    const name =
      "title" in lastOccurrence
        ? lastOccurrence.title
        : getBookingTitle(records, lastOccurrence, profile);
    return {
      // Includes the date, so that a series which was extended is offered again at its new end.
      id: `extendSeries:${seriesId}:${lastOccurrence.date}`,
      icon: "repeat-outline",
      title: "Add more weeks",
      message: `${name}: the last one is ${formatDatePhrase(lastOccurrence.date, today)}`,
      onAccept: () => navigation.navigate("ExtendSeries", { seriesId }),
    };
  }

  return isEnabled ? listEndingSeries(records, profile, today).map(buildPrompt) : [];
}
