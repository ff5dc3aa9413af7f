import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { Touchable } from "@/components/base/Touchable";
import { Sheet } from "@/components/layout/Sheet";
import { StatusChip } from "@/components/messages/StatusChip";
import { BookingCard } from "@/components/schedule/BookingCard";
import { ScheduleCard } from "@/components/schedule/ScheduleCard";
import { useRecords } from "@/hooks/useProfileSession";
import { findById } from "@/lib/core/collections";
import { formatCount } from "@/lib/core/text";
import { BoardText } from "@/screens/home/board/BoardText";
import type { BoardColumn } from "@/screens/home/board/model/columns";

const HEADER_LAYOUT = {
  alignItems: "center",
  overflow: "hidden",
  gap: "xs",
  paddingVertical: "s",
} as const;

/** A column's title, above its training days, which have no time and so no block on the grid. */
export function ColumnHeader({ column }: { column: BoardColumn }): ReactNode {
  const navigation = useNavigation();
  const records = useRecords();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const trainingDays = column.entries.filter(({ kind }) => kind === "training");
  const canOpen = trainingDays.some(({ details }) => details !== null);
  const trainingLabel = `${trainingDays.length} in training`;
  const problemCount = trainingDays.flatMap((entry) => entry.problemDescriptions).length;
  const problemLabel = problemCount > 0 && formatCount(problemCount, "problem");

  function openBooking(bookingId: string): void {
    setIsSheetOpen(false);
    navigation.navigate("BookingDetail", { bookingId });
  }

  const content = (
    <>
      <BoardText variant="label" color="text" paddingHorizontal="xs">
        {column.title}
      </BoardText>
      {trainingDays.length > 0 && (
        <StatusChip label={trainingLabel} tone={canOpen ? "training" : "neutral"} />
      )}
      {problemLabel && <StatusChip label={problemLabel} tone="warning" />}
    </>
  );
  if (!canOpen) return <Box {...HEADER_LAYOUT}>{content}</Box>;
  return (
    <>
      <Touchable
        {...HEADER_LAYOUT}
        aria-label={[column.title, trainingLabel, problemLabel].filter(Boolean).join(", ")}
        onPress={() => setIsSheetOpen(true)}
      >
        {content}
      </Touchable>
      {isSheetOpen && (
        <Sheet title="In training" onClose={() => setIsSheetOpen(false)}>
          {trainingDays.map(({ id, date, trainerName }) => {
            const booking = findById(records.bookings, id);
            return booking ? (
              <BookingCard key={id} booking={booking} lead="time" onPress={() => openBooking(id)} />
            ) : (
              <ScheduleCard
                key={id}
                lead="time"
                date={date}
                start={null}
                tone="neutral"
                title="Busy"
                subtitle={trainerName}
              />
            );
          })}
        </Sheet>
      )}
    </>
  );
}
