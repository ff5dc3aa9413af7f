import type { ReactNode } from "react";

import { Box } from "@/components/Box";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Text } from "@/components/Text";
import { findById } from "@/lib/collections";
import { countMinutesBetween } from "@/lib/dates";
import { formatCount, joinDetails } from "@/lib/format/text";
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

  function formatHeading(): string {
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
            `${countMinutesBetween(start, end)} min`,
            `up to ${formatCount(capacity, "rider")}`,
          )}
        </Text>
      </Box>
      <Box aria-hidden flexDirection="row" flexWrap="wrap" gap="xs">
        {Array.from({ length: capacity }, (_, index) =>
          index < takenSeatCount ? (
            <IconTile key={index} icon="person" tone="class" />
          ) : (
            <IconTile key={index} icon="person-outline" tone="neutral" />
          ),
        )}
      </Box>
    </Card>
  );
}
