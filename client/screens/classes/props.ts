import type { BookingContext } from "@/lib/bookings/forms/form";
import type { GroupClassRecord } from "@/types/api.generated";

export interface GroupClassProps {
  groupClass: GroupClassRecord;
  context: BookingContext;
}

export interface GroupClassSheetProps extends GroupClassProps {
  onClose: () => void;
}
