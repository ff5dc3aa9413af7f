import type { ReactNode } from "react";

import { Button } from "@/components/buttons/Button";
import type { PickerOption } from "@/components/forms/Picker";
import { PickerRow } from "@/components/forms/PickerRow";
import { IconTile } from "@/components/images/IconTile";
import { Screen } from "@/components/layout/Screen";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { useTrainerOptions } from "@/components/membership/useTrainerOptions";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { AccessBanner } from "@/components/status/AccessBanner";
import { useRuleContext } from "@/hooks/bookings/useBookingContext";
import { useWritePermission } from "@/hooks/usePermissions";
import { useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { listUnavailableItems, listUpcomingItems } from "@/lib/bookings/agenda";
import { summarizeItems } from "@/lib/bookings/descriptions";
import { findById } from "@/lib/core/collections";
import type { Profile } from "@/lib/core/records";
import { isMember } from "@/lib/core/selectors";
import { getFirstName } from "@/lib/core/text";
import { canManageBarn, isTrainer } from "@/lib/permissions";
import { MissingMemberScreen } from "@/screens/network/MissingMemberScreen";
import { OutcomeScreen } from "@/screens/network/OutcomeScreen";
import { AffectedItemSection } from "@/screens/network/transfer/AffectedItemSection";
import { ConflictSection } from "@/screens/network/transfer/ConflictSection";
import { listRemovalEffects } from "@/screens/network/transfer/effects";
import { EffectSection } from "@/screens/network/transfer/EffectSection";
import { planRemoval } from "@/screens/network/transfer/removal-plan";
import { useTransfer } from "@/screens/network/transfer/useTransfer";
import { removeMember } from "@/services/api/members";
import type { ScreenProps } from "@/types/routes";

const SCREEN_TITLE = "Remove member";

const NO_REPLACEMENT_OPTION: PickerOption<null> = {
  value: null,
  label: "No one",
  description: "Upcoming bookings are cancelled.",
  leading: <IconTile icon="close-circle-outline" tone="neutral" />,
};

export function RemoveMemberScreen({ route }: ScreenProps<"RemoveMember">): ReactNode {
  const { profiles, barn } = useRecords();
  const member = findById(profiles, route.params.profileId);
  if (!member) return <MissingMemberScreen />;
  if (isMember(member)) return <RemovalForm member={member} />;
  return (
    <OutcomeScreen
      screenTitle={SCREEN_TITLE}
      title="Member removed"
      message={`${member.displayName} is no longer a member of ${barn.name}.`}
    />
  );
}

function RemovalForm({ member }: { member: Profile }): ReactNode {
  const session = useProfileSession();
  const records = useRecords();
  const context = useRuleContext();
  const canManage = useWritePermission(canManageBarn);
  const transfer = useTransfer();
  const replacementOptions = useTrainerOptions().filter(({ value }) => value !== member.id);
  const replacement = findById(records.profiles, transfer.counterpartId);
  const upcomingItems = listUpcomingItems(records, member, context);
  const removal = { records, member, upcomingItems };
  const { transferredItems, cancelledItems } = planRemoval(removal, replacement);

  function submitRemoval(): void {
    const upcomingIds = new Set(upcomingItems.map(({ id }) => id));
    const sentences = [
      transferredItems.length > 0 &&
        `${summarizeItems(transferredItems)} will go to ${replacement?.displayName}.`,
      cancelledItems.length > 0 && `${summarizeItems(cancelledItems)} will be cancelled.`,
      upcomingItems.length === 0 && "They have nothing booked.",
      "This can’t be undone.",
    ];
    transfer.run({
      confirmation: {
        title: `Remove ${member.displayName}?`,
        message: sentences.filter(Boolean).join(" "),
        confirmLabel: "Remove",
        cancelLabel: "Keep",
      },
      sendRequest: async (api) => {
        await session.trackBookings(
          records.bookings.filter(
            ({ id, groupClassId, state }) =>
              state === "booked" && upcomingIds.has(groupClassId ?? id),
          ),
        );
        await removeMember(api, member.id, { replacementTrainerProfileId: transfer.counterpartId });
      },
    });
  }

  const footer = (
    <>
      <ErrorBanner message={transfer.errorMessage} />
      <Button
        label={replacement ? "Hand over and remove" : `Remove ${getFirstName(member.displayName)}`}
        variant="danger"
        isPending={transfer.isPending}
        onPress={submitRemoval}
      />
    </>
  );
  return (
    <Screen title={SCREEN_TITLE} subtitle={member.displayName} footer={canManage && footer}>
      <AccessBanner />
      {isTrainer(member) && replacementOptions.length > 0 && (
        <Section title="Hand over to another trainer?">
          <RowGroup>
            <PickerRow
              icon="swap-horizontal-outline"
              title="Who takes over"
              options={[...replacementOptions, NO_REPLACEMENT_OPTION]}
              value={transfer.counterpartId}
              onChange={transfer.selectCounterpart}
            />
          </RowGroup>
        </Section>
      )}
      <ConflictSection upcomingItems={upcomingItems} conflicts={transfer.conflicts} />
      {replacement && (
        <AffectedItemSection
          title={`${getFirstName(replacement.displayName)} isn’t available`}
          message="These are outside their hours or what they offer. They’re handed over all the same."
          tone="warning"
          items={listUnavailableItems(transferredItems, replacement.id, context)}
        />
      )}
      <EffectSection title="What will happen" effects={listRemovalEffects(removal, replacement)} />
    </Screen>
  );
}
