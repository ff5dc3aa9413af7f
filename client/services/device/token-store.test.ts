import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import { tokenStore } from "@/services/device/token-store";
import { buildCodedError } from "@/testing/coded-error";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK: "afterFirstUnlock",
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const READ_ERROR = buildCodedError("ERR_DECRYPT");

beforeEach(() => void jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => void jest.resetAllMocks());

test("stores a token so that it can be read while the screen is locked", async () => {
  await tokenStore.setItem("account", "token");

  expect(setItemAsync).toHaveBeenCalledWith("account", "token", {
    keychainAccessible: "afterFirstUnlock",
  });
});

test("reports a token that a restored phone lacks as missing", async () => {
  jest.mocked(getItemAsync).mockResolvedValue(null);

  expect(await tokenStore.getItem("account")).toBeNull();
});

test("reads a token after a transient failure", async () => {
  jest.mocked(getItemAsync).mockRejectedValueOnce(READ_ERROR).mockResolvedValue("token");

  expect(await tokenStore.getItem("account")).toBe("token");
});

test("reports an unreadable token as missing", async () => {
  jest.mocked(getItemAsync).mockRejectedValue(READ_ERROR);

  expect(await tokenStore.getItem("account")).toBeNull();
});

test("rejects a failed write with secure_store_failed", async () => {
  jest.mocked(setItemAsync).mockRejectedValue(buildCodedError("ERR_ENCRYPT"));

  await expect(tokenStore.setItem("account", "token")).rejects.toMatchObject({
    code: "secure_store_failed",
  });
});

test("rejects a failed deletion with secure_store_failed", async () => {
  jest.mocked(deleteItemAsync).mockRejectedValue(buildCodedError("ERR_DELETE"));

  await expect(tokenStore.deleteItem("account")).rejects.toMatchObject({
    code: "secure_store_failed",
  });
});
