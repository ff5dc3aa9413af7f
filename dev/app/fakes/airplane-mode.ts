import type { Network } from "@/services/services";

import { devStore } from "../dev-store";

/** Makes `network` also report offline while the dev panel's airplane mode is on. */
export function addAirplaneMode(network: Network): Network {
  return {
    ...network,
    subscribeToConnectivity(listener) {
      let isConnected = true;
      const reportState = (): void => listener(isConnected && !devStore.getState().isAirplaneMode);
      const unsubscribeFromSettings = devStore.subscribe(reportState);
      const unsubscribeFromNetwork = network.subscribeToConnectivity((isOnline) => {
        isConnected = isOnline;
        reportState();
      });
      return () => {
        unsubscribeFromSettings();
        unsubscribeFromNetwork();
      };
    },
  };
}
