import { createContext } from "react";

import type { ProfileSession } from "@/services/sync/profile-session";
import type { DeviceState } from "@/stores/device-store";
import type { ProfileState } from "@/stores/profile-store";

export interface FrozenState {
  deviceState: DeviceState<ProfileSession>;
  profileStates: ProfileState[];
}

/** Reads what the stores held when the screen was hidden, or null while it shows. */
export const FrozenStateContext = createContext<() => FrozenState | null>(() => null);
