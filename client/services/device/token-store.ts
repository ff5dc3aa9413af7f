import { retry } from "es-toolkit/function/retry";
import * as SecureStore from "expo-secure-store";

import { ApiError } from "@/lib/core/api-error";
import type { TokenStore } from "@/services/services";

// A sync can still be running after the screen locks, when the default setting refuses a read.
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };
// Android's keystore can fail transiently.
const RETRY_OPTIONS = { retries: 2, delay: 100 };

function callSecureStore<Result>(operation: () => Promise<Result>): Promise<Result> {
  return retry(operation, RETRY_OPTIONS).catch((error: unknown) => {
    throw new ApiError({ code: "secure_store_failed", message: String(error) });
  });
}

export const tokenStore: TokenStore = {
  // An unreadable token must not stop the launch. It stays stored, and each foreground tries again.
  getItem: (key) => callSecureStore(() => SecureStore.getItemAsync(key)).catch(() => null),
  setItem: (key, value) =>
    callSecureStore(() => SecureStore.setItemAsync(key, value, WRITE_OPTIONS)),
  deleteItem: (key) => callSecureStore(() => SecureStore.deleteItemAsync(key)),
};
