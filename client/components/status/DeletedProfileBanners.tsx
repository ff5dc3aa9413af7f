import type { ReactNode } from "react";

import { Banner } from "@/components/messages/Banner";
import { useDeviceState, useRuntime } from "@/hooks/useRuntime";
import { isBarnProfile } from "@/lib/permissions";
import { removeRecord } from "@/lib/sync/list-edits";
import type { DeletedProfile } from "@/stores/device-store";

function describeDeletion({ displayName, role, barnName }: DeletedProfile): string {
  const subject = isBarnProfile({ role }) ? barnName : `${displayName}’s profile at ${barnName}`;
  return `${subject} has been deleted, so it’s no longer on this phone.`;
}

/** Shows a notice for each profile that the server deleted. */
export function DeletedProfileBanners(): ReactNode {
  const runtime = useRuntime();
  const deletedProfiles = useDeviceState(({ preferences }) => preferences.deletedProfiles);

  function dismissNotice(profileId: string): void {
    void runtime.updatePreferences({ deletedProfiles: removeRecord(deletedProfiles, profileId) });
  }

  return deletedProfiles.map((profile) => (
    <Banner
      key={profile.id}
      tone="warning"
      icon="person-remove-outline"
      message={describeDeletion(profile)}
      action={{ label: "Dismiss", onPress: () => dismissNotice(profile.id) }}
    />
  ));
}
