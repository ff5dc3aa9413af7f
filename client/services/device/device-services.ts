import { Image } from "expo-image";
import { openDatabaseAsync } from "expo-sqlite";

import { addCalendarEvent } from "@/services/device/calendar";
import { confirmAction } from "@/services/device/confirm-action";
import { dialer } from "@/services/device/dialer";
import { network } from "@/services/device/network";
import { pickPhoto } from "@/services/device/pick-photo";
import { sharing } from "@/services/device/sharing";
import { tokenStore } from "@/services/device/token-store";
import type { Services } from "@/services/services";

/** The services that are the same in every build for a phone. */
export const DEVICE_SERVICES: Omit<
  Services,
  "apiUrl" | "createBilling" | "push" | "localNotifications" | "TimePicker"
> = {
  network,
  tokenStore,
  openDatabase: () => openDatabaseAsync("tackboard.db"),
  confirmAction,
  sharing,
  dialer,
  addCalendarEvent,
  pickPhoto,
  clearPhotoCache: () => Image.clearDiskCache(),
};
