import { use } from "react";
import { useStore } from "zustand";

import { FrozenStateContext } from "@/contexts/FrozenStateContext";
import { ProfileSessionContext } from "@/contexts/ProfileSessionContext";
import type { BarnRecords, Profile } from "@/lib/core/records";
import type { ProfileSession } from "@/services/sync/profile-session";
import type { ProfileState } from "@/stores/profile-store";

export function useProfileSession(): ProfileSession {
  const session = use(ProfileSessionContext);
  if (!session) throw new Error("useProfileSession must be called below a ProfileSessionContext");
  return session;
}

/** `select` must return a primitive or an existing object, never a new one. */
export function useProfileState<T>(select: (state: ProfileState) => T): T {
  const { store, profileId } = useProfileSession();
  const readFrozenState = use(FrozenStateContext);
  return useStore(store, (state) => {
    const frozenStates = readFrozenState()?.profileStates;
    return select(frozenStates?.find(({ profile }) => profile.id === profileId) ?? state);
  });
}

export function useRecords(): BarnRecords {
  return useProfileState((state) => state.records);
}

export function useProfile(): Profile {
  return useProfileState((state) => state.profile);
}

/** True if the booking, class or waitlist entry has a change that the server lacks. */
export function useIsUnsent(id: string): boolean {
  return useProfileState(({ unsentIds }) => unsentIds.has(id));
}

/** True while SQLite lacks some of the profile's past bookings. */
export function useIsBackfilling(): boolean {
  return useProfileState(({ deviceProfile }) => deviceProfile.backfill !== null);
}
