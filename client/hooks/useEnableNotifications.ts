import { useState } from "react";

import { type Action, useAction } from "@/hooks/useAction";
import { useRuntime } from "@/hooks/useRuntime";

interface EnableNotificationsAction extends Action {
  /** True if the last run was refused the system's permission. */
  isDenied: boolean;
}

/** Asks for the system's permission, and stores the answer in `preferences.notificationsEnabled`. */
export function useEnableNotifications(): EnableNotificationsAction {
  const runtime = useRuntime();
  const [isDenied, setIsDenied] = useState(false);
  const action = useAction(async () => {
    const isGranted = await runtime.services.push.requestPermission();
    setIsDenied(!isGranted);
    await runtime.updatePreferences({ notificationsEnabled: isGranted });
  });
  return { ...action, isDenied };
}
