// The values that `app.config.ts` fixes at build time.
import Constants from "expo-constants";

const extra: Partial<Record<string, string>> = Constants.expoConfig?.extra ?? {};

export function getApiUrl(): string {
  if (!extra.apiUrl) throw new Error("TACKBOARD_API_URL must be set when the app is built");
  return extra.apiUrl;
}
