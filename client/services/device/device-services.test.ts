import { Image } from "expo-image";
import { openDatabaseAsync } from "expo-sqlite";

import { DEVICE_SERVICES } from "@/services/device/device-services";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-calendar/legacy", () => ({}));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

test("opens the database file that released versions wrote", async () => {
  await DEVICE_SERVICES.openDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith("tackboard.db");
});

test("clears the photos that are cached on disk", async () => {
  const clearDiskCache = jest.spyOn(Image, "clearDiskCache").mockResolvedValue(true);

  await DEVICE_SERVICES.clearPhotoCache();

  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});
