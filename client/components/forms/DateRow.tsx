import { type ReactNode, useState } from "react";

import { DateSheet, type DateSheetProps } from "@/components/calendar/DateSheet";
import { ValueRow } from "@/components/forms/ValueRow";
import { formatDate } from "@/services/locale";

export function DateRow(props: Omit<DateSheetProps, "onClose">): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ValueRow
        icon="calendar-outline"
        title={props.title}
        value={formatDate(props.date, "short")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
