// The values that `app.config.js` fixes at build time.
import Constants from "expo-constants";
import { Platform } from "react-native";

const extra: Partial<Record<string, string>> = Constants.expoConfig?.extra ?? {};

export const APP_VERSION = Constants.expoConfig?.version;
export const BUILD_NUMBER = Constants.expoConfig?.ios?.buildNumber;
export const BUGSNAG_API_KEY = extra.bugsnagApiKey;
export const SUPPORT_EMAIL = extra.supportEmail;
export const PRIVACY_POLICY_URL = extra.privacyPolicyUrl;
export const TERMS_URL = extra.termsUrl;
export const ACCOUNT_DELETION_URL = extra.accountDeletionUrl;
export const STORE_URLS_BY_PHONE = { iPhone: extra.appStoreUrl, Android: extra.playStoreUrl };
export const STORE_URL = Platform.OS === "ios" ? extra.appStoreUrl : extra.playStoreUrl;

export function requireConfiguredApiUrl(): string {
  if (!extra.apiUrl) throw new Error("TACKBOARD_API_URL must be set when the app is built");
  return extra.apiUrl;
}
