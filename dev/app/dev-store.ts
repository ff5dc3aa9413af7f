import { createStore } from "zustand/vanilla";

export type BillingOutcome = "active" | "expired" | "cancelled" | "failed" | "unavailable";

export interface DevSettings {
  isAirplaneMode: boolean;
  billingOutcome: BillingOutcome;
  isPushAllowed: boolean;
}

/** The switches of the dev panel, which the fakes read. */
export const devStore = createStore<DevSettings>(() => ({
  isAirplaneMode: false,
  billingOutcome: "active",
  isPushAllowed: true,
}));
