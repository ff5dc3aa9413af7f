import * as SecureStore from "expo-secure-store";

import type { TokenStore } from "@/services/services";

// A sync can still be running after the screen locks, when the default setting refuses a read.
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const tokenStore: TokenStore = {
  getItem: SecureStore.getItemAsync,
  setItem: (key, value) => SecureStore.setItemAsync(key, value, WRITE_OPTIONS),
  deleteItem: SecureStore.deleteItemAsync,
};
