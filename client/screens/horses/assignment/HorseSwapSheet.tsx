import { type ReactNode, useState } from "react";

import { Text } from "@/components/base/Text";
import {
  AffectedItemsSheet,
  type AffectedItemsSheetProps,
} from "@/components/booking/AffectedItemsSheet";
import { Button } from "@/components/buttons/Button";
import { Sheet } from "@/components/layout/Sheet";
import { Banner } from "@/components/messages/Banner";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { IconNote } from "@/components/messages/IconNote";
import { useAction } from "@/hooks/useAction";
import { useBarnTime } from "@/hooks/useClock";
import { type BookingItem, insertDateHeadings } from "@/lib/bookings/agenda";
import { summarizeItems } from "@/lib/bookings/descriptions";
import { formatCount } from "@/lib/core/text";
import { HorseAssignmentCard } from "@/screens/horses/assignment/HorseAssignmentCard";
import { useHorseAssignment } from "@/screens/horses/assignment/useHorseAssignment";
import { formatRelativeDate } from "@/services/locale";

const PAGE_SIZE = 10;

interface HorseSwapSheetProps extends AffectedItemsSheetProps {
  items: BookingItem[];
  /** Other trainers' lessons, which a trainer has only as busy records. */
  busyCount: number;
}

/** Offers another horse for each affected lesson, then asks whether to keep or cancel the others. */
export function HorseSwapSheet({
  busyCount,
  onClose,
  ...decisionProps
}: HorseSwapSheetProps): ReactNode {
  const { items, onSave } = decisionProps;
  const now = useBarnTime();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [isDecisionOpen, setIsDecisionOpen] = useState(false);
  const { assignHorse, resultBanner } = useHorseAssignment();
  const saveAction = useAction(() => onSave([], ""));

  const footer = (
    <>
      {resultBanner}
      <ErrorBanner message={saveAction.errorMessage} />
      {items.length === 0 ? (
        <Button label="Save the change" isPending={saveAction.isPending} onPress={saveAction.run} />
      ) : (
        <Button
          label={`Keep or cancel ${formatCount(items.length, "booking")}`}
          onPress={() => setIsDecisionOpen(true)}
        />
      )}
    </>
  );
  return (
    <Sheet title="Swap horses" footer={footer} onClose={onClose}>
      <Text color="secondaryText">
        {items.length > 0
          ? `This change affects ${summarizeItems(items)}. Each swap is saved right away.`
          : "Nothing is left for you to swap."}
      </Text>
      {busyCount > 0 && (
        <Banner
          tone="warning"
          icon="people-outline"
          message={`${formatCount(busyCount, "lesson with another trainer stays", "lessons with other trainers stay")} booked on this horse. Let them know.`}
        />
      )}
      {insertDateHeadings(items.slice(0, visibleCount), ({ date }) => date).map((row) =>
        row.type === "heading" ? (
          <Text key={row.id} role="heading" variant="label" color="secondaryText">
            {formatRelativeDate(row.date, now.date)}
          </Text>
        ) : (
          <HorseAssignmentCard
            key={row.id}
            booking={row}
            seriesCandidates={items}
            note={
              row.kind === "training" && (
                <IconNote icon="lock-closed-outline" text="A training day can’t change horse." />
              )
            }
            pickLabel="Swap horse"
            onAssign={assignHorse}
          />
        ),
      )}
      {items.length > visibleCount && (
        <Button
          label="Show more"
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {isDecisionOpen && items.length > 0 && (
        <AffectedItemsSheet {...decisionProps} onClose={() => setIsDecisionOpen(false)} />
      )}
    </Sheet>
  );
}
