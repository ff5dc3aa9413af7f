import type { BookingContext } from "@/lib/booking-forms/form";
import type { GroupClassRecord } from "@/services/api/types.generated";

export interface GroupClassProps {
  groupClass: GroupClassRecord;
  context: BookingContext;
}

export interface GroupClassSheetProps extends GroupClassProps {
  onClose: () => void;
}
