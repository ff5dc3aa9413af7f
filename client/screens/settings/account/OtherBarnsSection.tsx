import type { ReactNode } from "react";

import { SwitchRow } from "@/components/forms/SwitchRow";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAllProfileStates } from "@/hooks/accounts/useAllProfileStates";
import { useProfile, useProfileState } from "@/hooks/useProfileSession";
import { describeQueryError } from "@/lib/core/error-messages";
import type { Profile } from "@/lib/core/records";
import { isMember } from "@/lib/core/selectors";
import { isTrainer } from "@/lib/permissions";
import { useAccountSettings } from "@/screens/settings/account/useAccountSettings";

const ROW_PROPS = { title: "Share busy times", leading: <IconTile icon="calendar-outline" /> };

/** Shown only to a trainer whose account also teaches in another barn. */
export function OtherBarnsSection(): ReactNode {
  const viewer = useProfile();
  const accountId = useProfileState(({ deviceProfile }) => deviceProfile.accountId);
  const isOwnTrainerProfile = (profile: Profile): boolean =>
    profile.accountId === accountId && isTrainer(profile) && isMember(profile);
  const teachesElsewhere = useAllProfileStates().some(
    ({ profile }) => isOwnTrainerProfile(profile) && profile.barnId !== viewer.barnId,
  );
  return isOwnTrainerProfile(viewer) && teachesElsewhere && <MirroringSection />;
}

function MirroringSection(): ReactNode {
  const { account, save } = useAccountSettings();
  return (
    <Section title="Your other barns">
      <RowGroup>
        {account.data === undefined ? (
          <ListRow
            {...ROW_PROPS}
            subtitle={account.isFetching ? "Checking…" : "Change this when you have signal"}
          />
        ) : (
          <SwitchRow
            {...ROW_PROPS}
            subtitle="Each barn sees only that you’re busy. Turn it off if two people share this account."
            isOn={account.data.busyTimeMirroringEnabled}
            onChange={(busyTimeMirroringEnabled) => save.run({ busyTimeMirroringEnabled })}
          />
        )}
      </RowGroup>
      <ErrorBanner message={describeQueryError(account)} onRetry={() => void account.refetch()} />
      <ErrorBanner message={save.errorMessage} />
    </Section>
  );
}
