import { useStore } from "zustand";

import { useProfileState } from "@/hooks/useProfileSession";
import { useRuntime } from "@/hooks/useRuntime";

/** Returns the email of the active profile's account, or null if it has none. Needs no connection. */
export function useAccountEmail(): string | null {
  const accountId = useProfileState(({ deviceProfile }) => deviceProfile.accountId);
  return useStore(useRuntime().accounts.store, (accounts) => accounts[accountId]?.email ?? null);
}
