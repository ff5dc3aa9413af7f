// What end-to-end tests call in the page, in place of tapping through the dev panel.
import { importProfiles } from "@/services/profile-import";
import type { Runtime } from "@/services/runtime";
import type { TokenResponse } from "@/types/api.generated";

import { devStore } from "../dev-store";

interface Automation {
  runtime: Runtime;
  devStore: typeof devStore;
  signInAs: (email: string, profileId: string) => Promise<void>;
}

declare global {
  interface Window {
    tackboard?: Automation;
  }
}

/** Signs in to a test account without a code, and activates one of its profiles. */
export async function signInAs(runtime: Runtime, email: string, profileId: string): Promise<void> {
  const { data } = await runtime.accounts.publicApi.post<TokenResponse>("/dev/tokens", { email });
  runtime.accounts.setCredentials(data, email);
  await importProfiles(runtime, data.accountId);
  await runtime.activateProfile(profileId);
}

export function exposeAutomation(runtime: Runtime): void {
  window.tackboard = {
    runtime,
    devStore,
    signInAs: (email, profileId) => signInAs(runtime, email, profileId),
  };
}
