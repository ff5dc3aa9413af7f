import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/buttons/Button";
import { ChoiceRow } from "@/components/forms/ChoiceRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { Banner } from "@/components/messages/Banner";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import type { AgendaItem } from "@/lib/bookings/agenda";
import { getBookingTitle } from "@/lib/bookings/descriptions";
import { toggleItem } from "@/lib/core/collections";
import { getFirstName, joinDetails } from "@/lib/core/text";
import { describeRidersToCall, describeRow } from "@/screens/change-day/descriptions";
import type { DayChange, Selection } from "@/screens/change-day/form";
import { formatDate, formatTime } from "@/services/locale";

const PAGE_SIZE = 40;

interface ItemChecklistProps {
  change: DayChange;
  selection: Selection;
  onChange: (selection: Selection) => void;
}

export function ItemChecklist({ change, selection, onChange }: ItemChecklistProps): ReactNode {
  const navigation = useNavigation();
  const records = useRecords();
  const viewer = useProfile();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { filter, action, target, rows, includedItems } = change;
  const fitCount = rows.filter(({ blocker }) => !blocker).length;
  const title = target
    ? `${fitCount} of ${rows.length} fit`
    : `${includedItems.length} of ${rows.length} selected`;
  const isEmpty = includedItems.length === 0;
  const selectAction = {
    label: isEmpty ? "Select all" : "Select none",
    onPress: () => onChange({ isTickedByDefault: isEmpty, toggledIds: [] }),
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
        {rows.slice(0, visibleCount).map((row) => (
          <ChoiceRow
            key={row.item.id}
            role="checkbox"
            label={getLabel(row.item)}
            description={joinDetails(
              filter.startDate !== filter.endDate && formatDate(row.item.date, "short"),
              describeRow(records, row, target?.name),
            )}
            isSelected={row.isIncluded}
            isDisabled={row.blocker !== undefined}
            onPress={() =>
              onChange({ ...selection, toggledIds: toggleItem(selection.toggledIds, row.item.id) })
            }
          />
        ))}
      </RowGroup>
      {rows.length > visibleCount && (
        <Button
          label={`Show more (${rows.length - visibleCount} left)`}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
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
