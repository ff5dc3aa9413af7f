import { createStore, type StoreApi } from "zustand/vanilla";

import type { Profile } from "@/lib/core/records";
import type { LostChangeCounts } from "@/lib/sync/lost-changes";
import type { ProfileState, ProfileStore } from "@/stores/profile-store";
import type { AccountNoticeRecord } from "@/types/api.generated";
import type { StackRoute } from "@/types/routes";

export interface DeletedProfile extends Pick<Profile, "id" | "displayName" | "role"> {
  barnName: string;
  /** The server's explanation, if the profile was deleted with its barn. */
  notice?: AccountNoticeRecord;
  /** Set if the profile still exists, and only this account's access as a delegate has ended. */
  revocation?: LostChangeCounts;
}

export interface BoardLayout {
  view: "rides" | "grid" | "horses" | "week";
  /** The columns of the grid view. */
  grouping: "trainer" | "venue";
}

/** The settings of this phone, shared by its profiles. */
export interface Preferences {
  /** Null until the user has been asked. */
  notificationsEnabled: boolean | null;
  reminderLeadMinutes: number;
  boardLayout: BoardLayout;
  /** Profiles that the server deleted, until the user dismisses their notices. */
  deletedProfiles: DeletedProfile[];
  /** Profiles that the user took off this phone, which discovery must not add again. */
  removedProfileIds: string[];
}

/** One choice of the active profile; each starts navigation afresh. */
interface Activation<Session> {
  id: string;
  session: Session;
  /** The screens to open on top of Home, the visible one last. */
  routes: StackRoute[];
}

/** `Session` is the service that runs one profile, which this layer cannot import. */
export interface DeviceState<Session> {
  sessions: Session[];
  /** Null while the phone has no profile. */
  activation: Activation<Session> | null;
  /** The open forms that have unsaved edits. */
  editedFormCount: number;
  preferences: Preferences;
  isOnline: boolean;
  /** The phone's clock, refreshed often enough for screens that show minutes. */
  clockMs: number;
}

export type DeviceStore<Session> = StoreApi<DeviceState<Session>>;

export function createDeviceStore<Session>(preferences: Preferences): DeviceStore<Session> {
  return createStore<DeviceState<Session>>(() => ({
    sessions: [],
    activation: null,
    editedFormCount: 0,
    preferences,
    isOnline: true,
    clockMs: Date.now(),
  }));
}

/** Reports each change of every profile on the phone, later ones too; returns the unsubscriber. */
export function subscribeToProfiles<Session extends { store: ProfileStore }>(
  deviceStore: DeviceStore<Session>,
  listener: (state: ProfileState, previousState: ProfileState) => void,
): () => void {
  const subscribeToSessions = (): (() => void)[] =>
    deviceStore.getState().sessions.map(({ store }) => store.subscribe(listener));
  let unsubscribers = subscribeToSessions();
  const unsubscribeFromSessions = (): void => unsubscribers.forEach((unsubscribe) => unsubscribe());

  const unsubscribeFromDevice = deviceStore.subscribe(({ sessions }, previousState) => {
    if (sessions === previousState.sessions) return;
    unsubscribeFromSessions();
    unsubscribers = subscribeToSessions();
  });
  return () => {
    unsubscribeFromDevice();
    unsubscribeFromSessions();
  };
}
