import { type ComponentProps, type ReactNode, useState } from "react";

import { PressableBox } from "@/components/base/Touchable";

/** Dims while pressed. The Board mounts dozens at once, so they omit the spring of `Touchable`. */
export function BoardPressable({
  role = "button",
  ...props
}: ComponentProps<typeof PressableBox>): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <PressableBox
      {...props}
      role={role}
      opacity={isPressed ? 0.6 : 1}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
    />
  );
}
