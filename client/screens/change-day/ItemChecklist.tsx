import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ChoiceRow } from "@/components/forms/ChoiceRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { usePagedItems } from "@/components/lists/usePagedItems";
import { Banner } from "@/components/messages/Banner";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import type { AgendaItem } from "@/lib/bookings/agenda";
import { getBookingTitle } from "@/lib/bookings/descriptions";
import { toggleItem } from "@/lib/core/collections";
import { getFirstName, joinDetails } from "@/lib/core/text";
import { describeRidersToCall, describeRow } from "@/screens/change-day/descriptions";
import type { DayChange, ItemSelection } from "@/screens/change-day/form";
import { formatDate, formatTime } from "@/services/locale";

const PAGE_SIZE = 40;

interface ItemChecklistProps {
  change: DayChange;
  selection: ItemSelection;
  onChange: (selection: ItemSelection) => void;
}

export function ItemChecklist({ change, selection, onChange }: ItemChecklistProps): ReactNode {
  const navigation = useNavigation();
  const records = useRecords();
  const viewer = useProfile();
  const { filter, action, target, rows, includedItems } = change;
  const { visibleItems, showMoreButton } = usePagedItems(rows, PAGE_SIZE);
  const fitCount = rows.filter(({ blocker }) => !blocker).length;
  const title = target
    ? `${fitCount} of ${rows.length} fit`
    : `${includedItems.length} of ${rows.length} selected`;
  const isEmpty = includedItems.length === 0;
  const selectAction = {
    label: isEmpty ? "Select all" : "Select none",
    onPress: () => onChange({ isSelectedByDefault: isEmpty, toggledIds: [] }),
  };
  const isOutsideHours =
    action === "substitute" && rows.some(({ blocker }) => blocker === "trainer_unavailable");
  const callMessage = describeRidersToCall(records, includedItems);
  const getLabel = (item: AgendaItem): string =>
    joinDetails(
      item.start && formatTime(item.start),
      item.type === "booking" ? getBookingTitle(records, item, viewer) : item.title,
    );
  return (
    <Section title={title} action={fitCount > 0 ? selectAction : undefined}>
      <RowGroup>
        {visibleItems.map((row) => (
          <ChoiceRow
            key={row.item.id}
            role="checkbox"
            label={getLabel(row.item)}
            description={joinDetails(
              filter.startDate !== filter.endDate && formatDate(row.item.date, "short"),
              describeRow(records, row, target),
            )}
            isSelected={row.isIncluded}
            isDisabled={row.blocker !== undefined}
            onPress={() =>
              onChange({ ...selection, toggledIds: toggleItem(selection.toggledIds, row.item.id) })
            }
          />
        ))}
      </RowGroup>
      {showMoreButton}
      {target && isOutsideHours && (
        <Banner
          tone="neutral"
          icon="time-outline"
          message={`Is ${getFirstName(target.name)} coming in specially?`}
          action={{
            label: "Add hours",
            onPress: () =>
              navigation.navigate("LessonHours", { trainerProfileId: target.targetId }),
          }}
        />
      )}
      {callMessage !== undefined && (
        <Banner tone="warning" icon="call-outline" message={callMessage} />
      )}
    </Section>
  );
}
