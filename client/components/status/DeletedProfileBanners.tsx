import type { ReactNode } from "react";

import { AnnouncedText } from "@/components/base/AnnouncedText";
import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { TextButton } from "@/components/buttons/TextButton";
import { IconTile } from "@/components/images/IconTile";
import { LostChangeSummary } from "@/components/status/LostChangeSummary";
import { useDeviceState, useRuntime } from "@/hooks/useRuntime";
import { isBarnProfile } from "@/lib/permissions";
import { removeRecord } from "@/lib/sync/optimistic/list-edits";
import type { DeletedProfile } from "@/stores/device-store";

function describeDeletion({ displayName, role, barnName, revocation }: DeletedProfile): string {
  const subject = isBarnProfile({ role }) ? barnName : `${displayName}’s profile at ${barnName}`;
  const event = revocation
    ? "is no longer shared with you, so this phone has erased its copy"
    : "has been deleted, so it’s no longer on this phone";
  return `${subject} ${event}. If you were paying for it, cancel in your phone’s app store.`;
}

/** Shows a notice for each profile that the server deleted. */
export function DeletedProfileBanners(): ReactNode {
  const runtime = useRuntime();
  const deletedProfiles = useDeviceState(({ preferences }) => preferences.deletedProfiles);

  function dismissNotice(profileId: string): void {
    void runtime.updatePreferences({ deletedProfiles: removeRecord(deletedProfiles, profileId) });
  }

  if (deletedProfiles.length === 0) return null;
  return (
    <Box gap="m">
      {deletedProfiles.map((profile) => (
        <Card key={profile.id} gap="s">
          <Box flexDirection="row" alignItems="center" gap="m">
            <IconTile
              icon={profile.revocation ? "person-remove-outline" : "trash-outline"}
              tone="warning"
            />
            <Box flex={1}>
              <Text variant="strong">
                {profile.notice?.title ??
                  (profile.revocation ? "Sharing ended" : "Profile deleted")}
              </Text>
              <Text variant="secondary">For {profile.displayName}</Text>
            </Box>
            <TextButton label="Dismiss" onPress={() => dismissNotice(profile.id)} />
          </Box>
          <AnnouncedText variant="secondary" color="text">
            {profile.notice?.body ?? describeDeletion(profile)}
          </AnnouncedText>
          {profile.revocation && <LostChangeSummary {...profile.revocation} />}
        </Card>
      ))}
    </Box>
  );
}
