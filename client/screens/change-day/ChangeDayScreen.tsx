import { type ReactNode, useState } from "react";

import { CancellationDelayBanner } from "@/components/booking/CancellationDelayBanner";
import { Button } from "@/components/buttons/Button";
import { CancellationPreview } from "@/components/credits/CancellationPreview";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { TextField } from "@/components/forms/TextField";
import { EmptyArenaScene } from "@/components/illustrations/EmptyArenaScene";
import { Screen } from "@/components/layout/Screen";
import { RowGroup } from "@/components/lists/RowGroup";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { IconNote } from "@/components/messages/IconNote";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { AccessBanner } from "@/components/status/AccessBanner";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { useBookingContext, useUpcomingDates } from "@/hooks/bookings/useBookingContext";
import { useDiscardGuard } from "@/hooks/forms/useDiscardGuard";
import { useAction } from "@/hooks/useAction";
import { useCanWrite } from "@/hooks/usePermissions";
import { useProfile, useProfileSession } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { splitItemIds } from "@/lib/bookings/agenda";
import { summarizeItems } from "@/lib/bookings/descriptions";
import { clampDate } from "@/lib/core/dates";
import { WHOLE_DAY } from "@/lib/core/intervals";
import { canManageBarn } from "@/lib/permissions";
import { listAffectedItems } from "@/lib/sync/review";
import { ActionFields } from "@/screens/change-day/ActionFields";
import { ChangeDayResult, type SubmittedChange } from "@/screens/change-day/ChangeDayResult";
import { describeClosure, describePeriod, getSubmitLabel } from "@/screens/change-day/descriptions";
import { FilterChips } from "@/screens/change-day/FilterChips";
import {
  buildChangeDrafts,
  buildClosureDrafts,
  type DayChangeChoices,
  resolveDayChange,
} from "@/screens/change-day/form";
import { ItemChecklist } from "@/screens/change-day/ItemChecklist";
import type { DayChangeParams, ScreenProps } from "@/types/routes";

const TITLE = "Change the day";

function useInitialChoices(params: DayChangeParams | undefined): DayChangeChoices {
  const viewer = useProfile();
  const bounds = useUpcomingDates();
  const { date = bounds.startDate, endDate = date, action, itemIds } = params ?? {};
  return {
    action,
    selection: { isSelectedByDefault: !itemIds, toggledIds: itemIds ?? [] },
    filter: {
      ...WHOLE_DAY,
      startDate: clampDate(date, bounds),
      endDate: clampDate(endDate, bounds),
      trainerProfileId: canManageBarn(viewer) ? (params?.trainerProfileId ?? null) : viewer.id,
      venueId: params?.venueId ?? null,
    },
  };
}

export function ChangeDayScreen({ navigation, route }: ScreenProps<"ChangeDay">): ReactNode {
  const session = useProfileSession();
  const context = useBookingContext();
  const hasWriteAccess = useCanWrite();
  const { confirmAction } = useServices();
  const [choices, setChoices] = useState(useInitialChoices(route.params));
  const [reason, setReason] = useState("");
  const [isClosureOn, setIsClosureOn] = useState(false);
  const [result, setResult] = useState<SubmittedChange>();
  const updateChoices = (changes: Partial<DayChangeChoices>): void =>
    setChoices({ ...choices, ...changes });
  useDiscardGuard(reason.trim() !== "" && !result);

  const change = resolveDayChange(context, choices);
  const changeDrafts = buildChangeDrafts(change, reason.trim());
  const closureDrafts = isClosureOn ? buildClosureDrafts(context, change, reason.trim()) : [];
  const drafts = [...changeDrafts, ...closureDrafts];
  const hasClosure = closureDrafts.length > 0;
  const hasItems = change.includedItems.length > 0;
  const isCancelling = change.action === "cancel" && hasItems;
  const remainingItems = hasClosure ? listAffectedItems(context, drafts) : [];

  const submission = useAction(async () => {
    const confirmation = {
      title: `Cancel ${summarizeItems(change.includedItems)}?`,
      message: "Cancelling can’t be undone.",
      confirmLabel: "Cancel and notify",
      cancelLabel: "Keep",
    };
    if (isCancelling && !(await confirmAction(confirmation))) return;
    setResult({ change, hasClosure, mutationIds: await session.enqueueMutations(...drafts) });
    setIsClosureOn(false);
  });

  function continueWithItems(itemIds: string[]): void {
    updateChoices({
      targetId: undefined,
      selection: { isSelectedByDefault: false, toggledIds: itemIds },
    });
    setResult(undefined);
  }

  if (result) {
    return (
      <Screen
        key="result"
        title={TITLE}
        footer={<Button label="Done" onPress={navigation.goBack} />}
      >
        <ChangeDayResult {...result} onContinue={continueWithItems} />
      </Screen>
    );
  }

  const footer = (
    <>
      <ErrorBanner message={submission.errorMessage} />
      <Button
        label={getSubmitLabel(change, hasClosure)}
        variant={isCancelling ? "danger" : undefined}
        isDisabled={!hasWriteAccess || (hasItems ? changeDrafts : closureDrafts).length === 0}
        isPending={submission.isPending}
        onPress={submission.run}
      />
    </>
  );
  return (
    <Screen title={TITLE} subtitle={describePeriod(choices.filter)} footer={footer}>
      <AccessBanner />
      <FilterChips filter={choices.filter} onChange={(filter) => updateChoices({ filter })} />
      <ActionFields change={change} onChange={updateChoices} />
      {isCancelling && <CancellationDelayBanner />}
      {change.rows.length > 0 ? (
        <ItemChecklist
          change={change}
          selection={choices.selection}
          onChange={(selection) => updateChoices({ selection })}
        />
      ) : (
        <IllustratedMessage
          illustration={<EmptyArenaScene />}
          title="Nothing booked"
          message="No upcoming lesson, class or training day matches. Try other days or times."
        />
      )}
      {isCancelling && <CancellationPreview payload={splitItemIds(change.includedItems)} />}
      {change.closureScope && (
        <RowGroup>
          <SwitchRow
            title="Stop new bookings"
            subtitle={describeClosure(context.records, change)}
            isOn={isClosureOn}
            onChange={setIsClosureOn}
          />
        </RowGroup>
      )}
      {remainingItems.length > 0 && (
        <IconNote
          icon="alert-circle-outline"
          tone="warning"
          text={`${summarizeItems(remainingItems)} will stay booked then, marked as a problem.`}
        />
      )}
      {change.rows.length > 0 && (
        <TextField
          label="Reason (optional)"
          placeholder="Such as rain or illness"
          hint="It goes in the message about this change."
          value={reason}
          onChangeText={setReason}
          maxLength={FIELD_LIMITS.ReassignBookingsPayload.reason.maxLength}
          enterKeyHint="done"
        />
      )}
    </Screen>
  );
}
