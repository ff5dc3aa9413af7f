import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Card } from "@/components/base/Card";
import { ListRow } from "@/components/lists/ListRow";
import { StatusChip } from "@/components/messages/StatusChip";
import { useBookingContext } from "@/hooks/useBookingContext";
import { buildGroupClassEntry } from "@/lib/booking-rules/build-schedule";
import { findSignUpConflict } from "@/lib/booking-rules/rules";
import { sortChronologically } from "@/lib/core/collections";
import type { StatusLabel } from "@/lib/core/labels";
import { formatCount } from "@/lib/core/text";
import {
  countFreeSeats,
  findSeat,
  getClassStatus,
  hasClassStarted,
} from "@/lib/group-classes/roster";
import { formatInterval } from "@/services/locale";
import type { GroupClassRecord } from "@/types/api.generated";

type DayClassesProps = Pick<GroupClassRecord, "date" | "trainerProfileId">;

export function DayClasses({ date, trainerProfileId }: DayClassesProps): ReactNode {
  const navigation = useNavigation();
  const { records, schedule, viewer, now } = useBookingContext();
  const groupClasses = records.groupClasses.filter(
    (groupClass) =>
      groupClass.state === "booked" &&
      groupClass.date === date &&
      groupClass.trainerProfileId === trainerProfileId,
  );

  function describeSeats(groupClass: GroupClassRecord): StatusLabel {
    if (hasClassStarted(groupClass, now)) return getClassStatus(groupClass, false, now);
    if (findSeat(records, groupClass.id, viewer.id))
      return { label: "Your class", tone: "primary" };
    if (findSignUpConflict(buildGroupClassEntry(groupClass), schedule))
      return { label: "On hold", tone: "warning" };
    const freeSeatCount = countFreeSeats(records, groupClass);
    if (freeSeatCount === 0) return { label: "Full", tone: "neutral" };
    return { label: `${formatCount(freeSeatCount, "spot")} left`, tone: "class" };
  }

  return sortChronologically(groupClasses).map((groupClass) => (
    <Card key={groupClass.id} accent="class" padding="none">
      <ListRow
        title={groupClass.title}
        subtitle={formatInterval(groupClass)}
        trailing={<StatusChip {...describeSeats(groupClass)} />}
        onPress={() => navigation.navigate("GroupClassDetail", { groupClassId: groupClass.id })}
      />
    </Card>
  ));
}
