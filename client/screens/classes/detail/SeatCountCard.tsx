import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { IconTile } from "@/components/images/IconTile";
import { findById } from "@/lib/core/collections";
import { countMinutesBetween } from "@/lib/core/dates";
import { formatCount, formatLength, joinDetails } from "@/lib/core/text";
import { countFreeSeats, hasClassStarted } from "@/lib/group-classes/roster";
import type { GroupClassProps } from "@/screens/classes/props";

/** Shows how full a class is, for those who may not see its riders. */
export function SeatCountCard({
  groupClass,
  context: { records, now },
}: GroupClassProps): ReactNode {
  const { capacity, categoryId, start, end } = groupClass;
  const freeSeatCount = countFreeSeats(records, groupClass);
  const takenSeatCount = capacity - freeSeatCount;

  // The phone drops other riders' busy records once their date has passed.
  const isCountKnown = groupClass.date >= now.date;

  function formatHeading(): string {
    if (!isCountKnown) return "This class has ended";
    if (hasClassStarted(groupClass, now)) return formatCount(takenSeatCount, "rider");
    return freeSeatCount > 0 ? `${formatCount(freeSeatCount, "spot")} left` : "This class is full";
  }

  return (
    <Card accent="class" gap="m">
      <Box gap="xs">
        <Text role="heading" variant="title">
          {formatHeading()}
        </Text>
        <Text variant="secondary">
          {joinDetails(
            findById(records.categories, categoryId)?.name,
            formatLength(countMinutesBetween(start, end)),
            `up to ${formatCount(capacity, "rider")}`,
          )}
        </Text>
      </Box>
      {isCountKnown && (
        <Box aria-hidden flexDirection="row" flexWrap="wrap" gap="xs">
          {Array.from({ length: capacity }, (_, index) =>
            index < takenSeatCount ? (
              <IconTile key={index} icon="person" tone="class" />
            ) : (
              <IconTile key={index} icon="person-outline" tone="neutral" />
            ),
          )}
        </Box>
      )}
    </Card>
  );
}
