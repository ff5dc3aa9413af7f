import { type ReactNode, useState } from "react";

import { ValueRow } from "@/components/forms/ValueRow";
import { useServices } from "@/hooks/useRuntime";
import { WHOLE_DAY } from "@/lib/core/intervals";
import { formatTime } from "@/services/locale";

interface TimeRowProps {
  title: string;
  time: string;
  /** For the end of a range, midnight means 24:00. */
  isEnd?: boolean;
  onChange: (time: string) => void;
}

export function TimeRow({ title, time, isEnd = false, onChange }: TimeRowProps): ReactNode {
  const { TimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function confirmTime(pickedTime: string): void {
    setIsOpen(false);
    onChange(isEnd && pickedTime === WHOLE_DAY.start ? WHOLE_DAY.end : pickedTime);
  }

  return (
    <>
      <ValueRow
        icon="time-outline"
        title={title}
        value={time === WHOLE_DAY.end ? "Midnight" : formatTime(time)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePicker
          title={title}
          time={time === WHOLE_DAY.end ? WHOLE_DAY.start : time}
          onConfirm={confirmTime}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
