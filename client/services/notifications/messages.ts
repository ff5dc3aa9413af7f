import { StackActions } from "@react-navigation/native";

import { DISCARD_CONFIRMATION } from "@/constants/confirmations";
import { sortByKey } from "@/lib/core/collections";
import { joinDetails } from "@/lib/core/text";
import {
  formatNotificationBody,
  getSubjectRoute,
  type NotificationSubject,
} from "@/lib/notifications/messages";
import { dateFormatter } from "@/services/locale";
import { navigationRef } from "@/services/navigation-ref";
import type { Runtime } from "@/services/runtime";
import { subscribeToProfiles } from "@/stores/device-store";
import type { ProfileState } from "@/stores/profile-store";
import type { NotificationRecord } from "@/types/api.generated";

function listNewNotifications(
  state: ProfileState,
  previousState: ProfileState,
): NotificationRecord[] {
  // A first sync brings the backlog, which belongs only in the inbox.
  if (previousState.deviceProfile.revision === null) return [];
  const knownIds = new Set(previousState.records.notifications.map(({ id }) => id));
  const notifications = state.records.notifications.filter(({ id }) => !knownIds.has(id));
  return sortByKey(notifications, ({ createdAt }) => createdAt);
}

/** Shows each notification that a sync brings; returns the function that stops it. */
export function startShowingMessages({ services, store }: Runtime): () => void {
  return subscribeToProfiles(store, (state, previousState) => {
    const { preferences, sessions } = store.getState();
    if (!preferences.notificationsEnabled) return;
    for (const notification of listNewNotifications(state, previousState)) {
      const { id, profileId, subjectType, subjectId } = notification;
      const title = joinDetails(
        sessions.length > 1 && state.profile.displayName,
        notification.title,
      );
      const body = formatNotificationBody(notification, dateFormatter);
      const subject = { profileId, subjectType, subjectId };
      void services.localNotifications.showMessage({ id, title, body, subject });
    }
  });
}

async function openSubject(runtime: Runtime, subject: NotificationSubject): Promise<void> {
  const route = getSubjectRoute(subject);
  const { activation, editedFormCount } = runtime.store.getState();
  if (subject.profileId === activation?.session.profileId && navigationRef.isReady()) {
    navigationRef.dispatch(StackActions.push(route.name, route.params));
    return;
  }
  // Activating a profile closes every open form.
  if (editedFormCount === 0 || (await runtime.services.confirmAction(DISCARD_CONFIRMATION))) {
    await runtime.activateProfile(subject.profileId, route);
  }
}

/** Opens the subject of each tapped message under its profile; returns the function that stops it. */
export function startOpeningMessages(runtime: Runtime): () => void {
  return runtime.services.push.onMessage(({ subject }) => void openSubject(runtime, subject));
}
