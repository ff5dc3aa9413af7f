import type { ReactNode } from "react";

import { IconTile } from "@/components/images/IconTile";
import { Section } from "@/components/lists/Section";
import { useAllProfileStates } from "@/hooks/accounts/useAllProfileStates";
import { useProfile, useProfileState } from "@/hooks/useProfileSession";
import type { Profile } from "@/lib/core/records";
import { isMember } from "@/lib/core/selectors";
import { isTrainer } from "@/lib/permissions";
import { AccountSwitchCard } from "@/screens/settings/account/AccountSwitchCard";

/** Shown only to a trainer whose account also teaches in another barn. */
export function OtherBarnsSection(): ReactNode {
  const viewer = useProfile();
  const accountId = useProfileState(({ deviceProfile }) => deviceProfile.accountId);
  const isOwnTrainerProfile = (profile: Profile): boolean =>
    profile.accountId === accountId && isTrainer(profile) && isMember(profile);
  const teachesElsewhere = useAllProfileStates().some(
    ({ profile }) => isOwnTrainerProfile(profile) && profile.barnId !== viewer.barnId,
  );
  if (!isOwnTrainerProfile(viewer) || !teachesElsewhere) return null;
  return (
    <Section title="Your other barns">
      <AccountSwitchCard
        settingName="busyTimeMirroringEnabled"
        title="Share busy times"
        subtitle="Each barn sees only that you’re busy. Turn it off if two people share this account."
        leading={<IconTile icon="calendar-outline" />}
      />
    </Section>
  );
}
