import NetInfo from "@react-native-community/netinfo";
import { createEventInCalendarAsync } from "expo-calendar/legacy";
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import { openDatabaseAsync } from "expo-sqlite";

import { confirmAction } from "@/services/device/confirm-action";
import { pickPhoto } from "@/services/device/pick-photo";
import { sharing } from "@/services/device/sharing";
import { TimePicker } from "@/services/device/TimePicker";
import type { Network, Services } from "@/services/services";

const network: Network = {
  httpAdapter: "xhr",
  openSocket: (url) => new WebSocket(url),
  subscribeToConnectivity(listener) {
    // The reachability test would poll a third party's URL.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};

/** The services that are the same in every build for a phone. */
export const DEVICE_SERVICES: Omit<
  Services,
  "apiUrl" | "createBilling" | "push" | "localNotifications"
> = {
  network,
  tokenStore: { getItem: getItemAsync, setItem: setItemAsync, deleteItem: deleteItemAsync },
  openDatabase: () => openDatabaseAsync("tackboard.db"),
  confirmAction,
  TimePicker,
  sharing,
  // The system's own event editor opens, so the app needs no access to the calendar.
  addCalendarEvent: async (event) => void (await createEventInCalendarAsync(event)),
  pickPhoto,
};
