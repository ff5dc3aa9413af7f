import { type ReactNode, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * A `CellRendererComponent` that sends a late layout event to the cell's current handler, or drops
 * it after unmounting. FlashList throws if the handler's index lies beyond a list that has shrunk.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactNode {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
