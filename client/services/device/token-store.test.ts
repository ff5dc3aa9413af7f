import { getItemAsync, setItemAsync } from "expo-secure-store";

import { tokenStore } from "@/services/device/token-store";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK: "afterFirstUnlock",
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const KEYSTORE_ERROR = new Error("Could not decrypt the value for key 'account'");

beforeEach(() => void jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => void jest.resetAllMocks());

test("stores a token so that it can be read while the screen is locked", async () => {
  await tokenStore.setItem("account", "token");

  expect(setItemAsync).toHaveBeenCalledWith("account", "token", {
    keychainAccessible: "afterFirstUnlock",
  });
});

test("reads a token after a transient failure", async () => {
  jest.mocked(getItemAsync).mockRejectedValueOnce(KEYSTORE_ERROR).mockResolvedValue("token");

  expect(await tokenStore.getItem("account")).toBe("token");
});

test("reports an unreadable token as missing", async () => {
  jest.mocked(getItemAsync).mockRejectedValue(KEYSTORE_ERROR);

  expect(await tokenStore.getItem("account")).toBeNull();
});

test("rejects a failed write with secure_store_failed", async () => {
  jest.mocked(setItemAsync).mockRejectedValue(KEYSTORE_ERROR);

  await expect(tokenStore.setItem("account", "token")).rejects.toMatchObject({
    code: "secure_store_failed",
  });
});
