import { setItemAsync } from "expo-secure-store";

import { tokenStore } from "@/services/device/token-store";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK: "afterFirstUnlock",
  setItemAsync: jest.fn(),
}));

test("stores a token so that it can be read while the screen is locked", async () => {
  await tokenStore.setItem("account", "token");

  expect(setItemAsync).toHaveBeenCalledWith("account", "token", {
    keychainAccessible: "afterFirstUnlock",
  });
});
