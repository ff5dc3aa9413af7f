import { type ReactNode, useState } from "react";

import {
  buildHorseOption,
  buildNoHorseOption,
  type HorseChoiceProps,
  type HorseOption,
  HorsePickerList,
} from "@/components/booking/HorsePickerList";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { findById } from "@/lib/core/collections";
import { isStaff } from "@/lib/permissions";

interface HorsePickerProps extends HorseChoiceProps {
  renderTrigger: (openPicker: () => void, selectedOption: HorseOption | undefined) => ReactNode;
}

/** Checks the horses only while it is open, since a screen can have a picker for every rider. */
export function HorsePicker({ renderTrigger, ...listProps }: HorsePickerProps): ReactNode {
  const records = useRecords();
  const viewer = useProfile();
  const [isOpen, setIsOpen] = useState(false);
  const { horseId, clientProfileId } = listProps.entry;
  const horse = findById(records.horses, horseId);
  const selectedOption =
    horseId === null
      ? buildNoHorseOption(isStaff(viewer))
      : horse && buildHorseOption(records, horse, clientProfileId);
  return (
    <>
      {renderTrigger(() => setIsOpen(true), selectedOption)}
      {isOpen && <HorsePickerList {...listProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
