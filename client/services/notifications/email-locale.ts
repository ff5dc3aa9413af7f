import { ApiError } from "@/lib/core/api-error";
import { putAccountLocale } from "@/services/api/account";
import { LANGUAGE_TAG, USES_24_HOUR_CLOCK } from "@/services/locale";
import type { Runtime } from "@/services/runtime";
import { subscribeToProfiles } from "@/stores/device-store";

/**
 * Gives each account's emails this phone's date format and clock, once per launch. Returns the
 * function that stops it.
 */
export function startReportingLocale({ store, accounts }: Runtime): () => void {
  const reportedAccountIds = new Set<string>();

  async function reportLocale(accountId: string): Promise<void> {
    reportedAccountIds.add(accountId);
    try {
      await putAccountLocale(accounts.createAccountApi(accountId), {
        languageTag: LANGUAGE_TAG,
        uses24HourClock: USES_24_HOUR_CLOCK,
      });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // The next sync tries again.
      reportedAccountIds.delete(accountId);
    }
  }

  return subscribeToProfiles(store, ({ syncStatus, deviceProfile: { accountId } }) => {
    if (syncStatus === "ok" && !reportedAccountIds.has(accountId)) void reportLocale(accountId);
  });
}
