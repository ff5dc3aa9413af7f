import type { ReactNode } from "react";

import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { PickerRow } from "@/components/forms/PickerRow";
import { Avatar } from "@/components/images/Avatar";
import { Screen } from "@/components/layout/Screen";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { AccessBanner } from "@/components/status/AccessBanner";
import { useRuleContext } from "@/hooks/bookings/useBookingContext";
import { useWritePermission } from "@/hooks/usePermissions";
import { useRecords } from "@/hooks/useProfileSession";
import { listUpcomingItems } from "@/lib/bookings/agenda";
import { findById, groupByKey, sortChronologically } from "@/lib/core/collections";
import type { Profile } from "@/lib/core/records";
import { isClosedProfile } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { describeLinkProfile, orderLinkPair } from "@/lib/memberships/linking";
import { canManageBarn } from "@/lib/permissions";
import { MissingMemberScreen } from "@/screens/network/MissingMemberScreen";
import { OutcomeScreen } from "@/screens/network/OutcomeScreen";
import { ConflictSection } from "@/screens/network/transfer/ConflictSection";
import { listLinkEffects } from "@/screens/network/transfer/effects";
import { EffectSection } from "@/screens/network/transfer/EffectSection";
import { useLinkCandidates } from "@/screens/network/transfer/useLinkCandidates";
import { useTransfer } from "@/screens/network/transfer/useTransfer";
import { linkProfiles } from "@/services/api/members";
import { formatStart } from "@/services/locale";
import type { ScreenProps } from "@/types/routes";

const SCREEN_TITLE = "Link profiles";

export function LinkMemberScreen({ route }: ScreenProps<"LinkMember">): ReactNode {
  const records = useRecords();
  const context = useRuleContext();
  const canManage = useWritePermission(canManageBarn);
  const transfer = useTransfer(route.params.counterpartId);
  const profile = findById(records.profiles, route.params.profileId);
  const counterpart = findById(records.profiles, transfer.counterpartId);
  const candidates = useLinkCandidates(profile);
  const bookingsByClientId = groupByKey(
    sortChronologically(
      records.bookings.filter(({ state, date }) => state === "booked" && date >= context.now.date),
    ),
    ({ clientProfileId }) => clientProfileId,
  );

  if (!profile) return <MissingMemberScreen />;
  const { oldProfile, newProfile } = counterpart
    ? orderLinkPair(profile, counterpart)
    : { oldProfile: undefined, newProfile: profile };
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
  if (isClosedProfile(profile)) return <MissingMemberScreen />;

  function describeProfile(member: Profile): string {
    const [nextBooking] = bookingsByClientId.get(member.id) ?? [];
    return joinDetails(
      describeLinkProfile(records, member),
      nextBooking && `Next: ${formatStart(nextBooking)}`,
    );
  }

  const upcomingItems = oldProfile ? listUpcomingItems(records, oldProfile, context) : [];
  const options = candidates.map((candidate) => ({
    value: candidate.id,
    label: candidate.displayName,
    description: describeProfile(candidate),
    leading: <Avatar name={candidate.displayName} />,
  }));

  function submitLink(): void {
    if (!oldProfile) return;
    transfer.run({
      confirmation: {
        title: "Link these profiles?",
        message: `Everything moves from ${oldProfile.displayName} (${describeLinkProfile(records, oldProfile)}) to ${displayName} (${describeLinkProfile(records, newProfile)}), and the first profile is closed. This can’t be undone.`,
        confirmLabel: "Link",
        cancelLabel: "Not now",
      },
      sendRequest: (api) => linkProfiles(api, id, { linkedFromProfileId: oldProfile.id }),
    });
  }

  function renderProfile(title: string, member: Profile): ReactNode {
    return (
      <Section title={title}>
        <RowGroup>
          <ListRow
            title={member.displayName}
            subtitle={describeProfile(member)}
            leading={<Avatar name={member.displayName} />}
          />
        </RowGroup>
      </Section>
    );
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
    <Screen title={SCREEN_TITLE} subtitle={profile.displayName} footer={canManage && footer}>
      <AccessBanner />
      <Text color="secondaryText">
        If one person has two profiles, move everything from the earlier one, which is then closed.
      </Text>
      <RowGroup>
        <PickerRow
          icon="link-outline"
          title="Their other profile"
          options={options}
          value={counterpart?.id}
          onChange={transfer.selectCounterpart}
        />
      </RowGroup>
      {oldProfile && renderProfile("Profile to close", oldProfile)}
      {oldProfile && renderProfile("Profile to keep", newProfile)}
      <ConflictSection upcomingItems={upcomingItems} conflicts={transfer.conflicts} />
      {oldProfile && (
        <EffectSection
          title="What will move"
          effects={listLinkEffects({ records, member: oldProfile, upcomingItems }, newProfile)}
        />
      )}
      {oldProfile && oldProfile.accountId !== null && (
        <Text variant="secondary">
          Anyone else who uses the closed profile loses it, and is told.
        </Text>
      )}
    </Screen>
  );
}
