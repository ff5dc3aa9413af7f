import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { PickerRow } from "@/components/forms/PickerRow";
import { Avatar } from "@/components/images/Avatar";
import { Screen } from "@/components/layout/Screen";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Banner } from "@/components/messages/Banner";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { AccessBanner } from "@/components/status/AccessBanner";
import { useRuleContext } from "@/hooks/useBookingContext";
import { useWritePermission } from "@/hooks/usePermissions";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { listUpcomingItems } from "@/lib/bookings/agenda";
import { findById } from "@/lib/core/collections";
import { isMember } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { describeRosterMember } from "@/lib/memberships/roster";
import { canManageBarn } from "@/lib/permissions";
import { MissingMemberScreen } from "@/screens/network/MissingMemberScreen";
import { OutcomeScreen } from "@/screens/network/OutcomeScreen";
import { ConflictSection } from "@/screens/network/transfer/ConflictSection";
import { listLinkCandidates, listLinkEffects } from "@/screens/network/transfer/effects";
import { EffectSection } from "@/screens/network/transfer/EffectSection";
import { useTransfer } from "@/screens/network/transfer/useTransfer";
import { linkProfiles } from "@/services/api/members";
import type { ScreenProps } from "@/types/routes";

const SCREEN_TITLE = "Link profiles";

export function LinkMemberScreen({ route }: ScreenProps<"LinkMember">): ReactNode {
  const records = useRecords();
  const viewer = useProfile();
  const context = useRuleContext();
  const canManage = useWritePermission(canManageBarn);
  const transfer = useTransfer();
  const newProfile = findById(records.profiles, route.params.profileId);
  const oldProfile = findById(records.profiles, transfer.counterpartId);

  if (!newProfile || !(isMember(newProfile) || newProfile.state === "pending"))
    return <MissingMemberScreen />;
  const { id, displayName } = newProfile;
  if (oldProfile && newProfile.linkedFromProfileId === oldProfile.id) {
    return (
      <OutcomeScreen
        screenTitle={SCREEN_TITLE}
        title="Profiles linked"
        message={`${displayName} now has everything from the earlier profile.`}
      />
    );
  }

  const upcomingItems = oldProfile ? listUpcomingItems(records, oldProfile, context) : [];
  const options = listLinkCandidates(records, newProfile).map((candidate) => ({
    value: candidate.id,
    label: candidate.displayName,
    description: joinDetails(
      candidate.accountId === null ? "No phone" : candidate.faceToFace && "Face-to-face",
      describeRosterMember(records, viewer, candidate),
    ),
    leading: <Avatar name={candidate.displayName} />,
  }));

  function submitLink(): void {
    if (!oldProfile) return;
    transfer.run({
      confirmation: {
        title: "Link these profiles?",
        message: `Everything moves from ${oldProfile.displayName} to ${displayName}, and the earlier profile is closed. This can’t be undone.`,
        confirmLabel: "Link",
        cancelLabel: "Not now",
      },
      sendRequest: (api) => linkProfiles(api, id, { linkedFromProfileId: oldProfile.id }),
    });
  }

  const actionLabel = newProfile.state === "pending" ? "Approve and link" : "Link profiles";
  const footer = (
    <>
      <ErrorBanner message={transfer.errorMessage} />
      <Button
        label={oldProfile ? actionLabel : "Choose a profile to link"}
        isDisabled={!oldProfile}
        isPending={transfer.isPending}
        onPress={submitLink}
      />
    </>
  );
  return (
    <Screen title={SCREEN_TITLE} subtitle={displayName} footer={canManage && footer}>
      <AccessBanner />
      <Text color="secondaryText">
        If one person has two profiles, move everything from the earlier one, which is then closed.
      </Text>
      <RowGroup>
        <PickerRow
          icon="link-outline"
          title="Earlier profile"
          options={options}
          value={oldProfile?.id}
          onChange={transfer.selectCounterpart}
        />
      </RowGroup>
      <Box alignItems="center">
        <Icon name="arrow-down-circle" color="primary" size={28} />
      </Box>
      <RowGroup>
        <ListRow
          title={displayName}
          subtitle="Profile to keep"
          leading={<Avatar name={displayName} />}
        />
      </RowGroup>
      {oldProfile?.accountId && newProfile.accountId === null ? (
        <Banner
          tone="warning"
          icon="phone-portrait-outline"
          message={`The profile to keep has no phone, so ${oldProfile.displayName} would lose the app. To avoid that, open the other profile and link from there.`}
        />
      ) : null}
      <ConflictSection upcomingItems={upcomingItems} conflicts={transfer.conflicts} />
      {oldProfile && (
        <EffectSection
          title="What will move"
          effects={listLinkEffects({ records, member: oldProfile, upcomingItems })}
        />
      )}
    </Screen>
  );
}
