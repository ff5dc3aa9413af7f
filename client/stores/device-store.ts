import { createStore, type StoreApi } from "zustand/vanilla";

import type { StackRoute } from "@/navigation/stack";
import type { Preferences } from "@/services/database/preferences";
import type { ProfileSession } from "@/services/sync/profile-session";

/** One choice of the active profile; each starts navigation afresh. */
interface Activation {
  id: string;
  session: ProfileSession;
  /** The screen to open on top of Home. */
  route: StackRoute | null;
}

export interface DeviceState {
  sessions: ProfileSession[];
  /** Null while the phone has no profile. */
  activation: Activation | null;
  /** The open forms that have unsaved edits. */
  editedFormCount: number;
  preferences: Preferences;
  isOnline: boolean;
  /** The phone's clock, refreshed often enough for screens that show minutes. */
  clockMs: number;
}

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(preferences: Preferences): DeviceStore {
  return createStore<DeviceState>(() => ({
    sessions: [],
    activation: null,
    editedFormCount: 0,
    preferences,
    isOnline: true,
    clockMs: Date.now(),
  }));
}
