import type { ReactNode } from "react";

import { useBookingContext } from "@/hooks/bookings/useBookingContext";
import { sortChronologically } from "@/lib/core/collections";
import { getProfileName } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { listDayClasses } from "@/lib/group-classes/roster";
import { ClassOfferCard } from "@/screens/booking/lesson/ClassOfferCard";
import { formatInterval } from "@/services/locale";
import type { GroupClassRecord } from "@/types/api.generated";

type DayClassesProps = Pick<GroupClassRecord, "date" | "trainerProfileId">;

export function DayClasses({ date, trainerProfileId }: DayClassesProps): ReactNode {
  const context = useBookingContext();
  const { records } = context;
  const groupClasses = listDayClasses(records, { date, trainerProfileId }, context);

  return sortChronologically(groupClasses).map((groupClass) => (
    <ClassOfferCard
      key={groupClass.id}
      groupClass={groupClass}
      details={joinDetails(
        formatInterval(groupClass),
        groupClass.trainerProfileId !== trainerProfileId &&
          getProfileName(records, groupClass.trainerProfileId),
      )}
      context={context}
    />
  ));
}
