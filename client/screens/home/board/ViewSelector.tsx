import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { Box } from "@/components/base/Box";
import { SegmentedControl } from "@/components/buttons/SegmentedControl";
import { PickerChip } from "@/components/forms/PickerChip";
import type { BoardLayout } from "@/stores/device-store";

type BoardView = BoardLayout["view"];

const VIEW_OPTIONS: { value: BoardView; label: string }[] = [
  { value: "rides", label: "Rides" },
  { value: "grid", label: "Grid" },
  { value: "horses", label: "Horses" },
  { value: "week", label: "Week" },
];

/** The window's width at which the segments fit beside the menus, at the default text size. */
const MIN_SEGMENTED_WIDTH = 310;

interface ViewSelectorProps {
  value: BoardView;
  onChange: (view: BoardView) => void;
}

export function ViewSelector(props: ViewSelectorProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasRoom = width / fontScale >= MIN_SEGMENTED_WIDTH;
  return (
    <Box flex={1} alignItems={hasRoom ? "stretch" : "flex-start"}>
      {hasRoom ? (
        <SegmentedControl {...props} options={VIEW_OPTIONS} />
      ) : (
        <PickerChip {...props} title="View" tone="primary" options={VIEW_OPTIONS} />
      )}
    </Box>
  );
}
