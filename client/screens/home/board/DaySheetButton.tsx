import { type ReactNode, useState } from "react";

import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import { Sheet } from "@/components/layout/Sheet";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useRuleContext } from "@/hooks/useBookingContext";
import { useProfileState, useRecords } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { listBarnIntervals } from "@/lib/booking-rules/schedule";
import { type DaySheet, renderDaySheet } from "@/screens/home/board/model/day-sheet";
import { formatDate } from "@/services/locale";

export function DaySheetButton({ date, columns }: Pick<DaySheet, "date" | "columns">): ReactNode {
  const { sharing } = useServices();
  const { barn } = useRecords();
  const { schedule } = useRuleContext();
  const unsentIds = useProfileState((state) => state.unsentIds);
  const isBarnClosed = listBarnIntervals(schedule, date).length === 0;
  const [isOpen, setIsOpen] = useState(false);
  const renderHtml = (): string =>
    renderDaySheet({ barnName: barn.name, date, columns, isBarnClosed, unsentIds });
  const printAction = useAction(() => sharing.printHtml(renderHtml()));
  const shareAction = useAction(() => sharing.sharePdf(`day-sheet-${date}.pdf`, renderHtml()));
  return (
    <>
      <IconButton
        icon="print-outline"
        label="Print or share this day"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Day sheet" onClose={() => setIsOpen(false)}>
          <Text color="secondaryText">
            The Board for {formatDate(date, "long")}, ready for the barn aisle. Notes are left off.
          </Text>
          <ErrorBanner message={printAction.errorMessage ?? shareAction.errorMessage} />
          <Button
            label="Print"
            icon="print-outline"
            isPending={printAction.isPending}
            onPress={printAction.run}
          />
          <Button
            label="Share as PDF"
            icon="share-outline"
            variant="tinted"
            isPending={shareAction.isPending}
            onPress={shareAction.run}
          />
        </Sheet>
      )}
    </>
  );
}
