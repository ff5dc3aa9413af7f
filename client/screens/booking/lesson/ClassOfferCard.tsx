import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Card } from "@/components/base/Card";
import { ListRow } from "@/components/lists/ListRow";
import { StatusChip } from "@/components/messages/StatusChip";
import { findClientLimitConflict, findSignUpConflict } from "@/lib/booking-rules/rules";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { formatMinLevel } from "@/lib/bookings/level-descriptions";
import { findById } from "@/lib/core/collections";
import type { StatusLabel } from "@/lib/core/labels";
import { formatCount, joinDetails } from "@/lib/core/text";
import {
  countFreeSeats,
  findSeat,
  getClassStatus,
  hasClassStarted,
} from "@/lib/group-classes/roster";
import { buildSeatEntry } from "@/lib/group-classes/seats";
import type { GroupClassRecord } from "@/types/api.generated";

function describeSeats(groupClass: GroupClassRecord, context: BookingContext): StatusLabel {
  const { records, schedule, viewer, now } = context;
  const seat = buildSeatEntry(groupClass, { clientProfileId: viewer.id, horseId: null });
  if (hasClassStarted(groupClass, now)) return getClassStatus(groupClass, false, now);
  if (findSeat(records, groupClass.id, viewer.id)) return { label: "Your class", tone: "primary" };
  if (findSignUpConflict(seat, schedule)) return { label: "On hold", tone: "warning" };
  if (findClientLimitConflict(seat, context)) return { label: "Ask to join", tone: "neutral" };
  const freeSeatCount = countFreeSeats(records, groupClass);
  if (freeSeatCount === 0) return { label: "Full", tone: "neutral" };
  return { label: `${formatCount(freeSeatCount, "spot")} left`, tone: "class" };
}

interface ClassOfferCardProps {
  groupClass: GroupClassRecord;
  /** When and with whom, as far as the screen does not already say it. */
  details: string;
  context: BookingContext;
}

export function ClassOfferCard({ groupClass, details, context }: ClassOfferCardProps): ReactNode {
  const navigation = useNavigation();
  const minLevel = findById(context.records.levels, groupClass.minLevelId);
  return (
    <Card accent="class" padding="none">
      <ListRow
        title={groupClass.title}
        subtitle={joinDetails(details, minLevel && formatMinLevel(minLevel))}
        trailing={<StatusChip {...describeSeats(groupClass, context)} />}
        onPress={() => navigation.navigate("GroupClassDetail", { groupClassId: groupClass.id })}
      />
    </Card>
  );
}
