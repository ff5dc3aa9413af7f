import { use } from "react";
import { useStore } from "zustand";

import { FrozenStateContext } from "@/contexts/FrozenStateContext";
import { RuntimeContext } from "@/contexts/RuntimeContext";
import type { Runtime } from "@/services/runtime";
import type { Services } from "@/services/services";
import type { ProfileSession } from "@/services/sync/profile-session";
import type { DeviceState } from "@/stores/device-store";

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime must be called below a RuntimeContext");
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useDeviceState<T>(select: (state: DeviceState<ProfileSession>) => T): T {
  const readFrozenState = use(FrozenStateContext);
  return useStore(useRuntime().store, (state) => select(readFrozenState()?.deviceState ?? state));
}
