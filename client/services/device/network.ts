import NetInfo from "@react-native-community/netinfo";

import type { Network } from "@/services/services";

// The reachability test would poll a third party's URL. This call drops existing listeners, so it
// runs once, before the first is added.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  httpAdapter: "xhr",
  openSocket: (url) => new WebSocket(url),
  subscribeToConnectivity: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
