import { type ComponentProps, type ReactNode, useState } from "react";

import { PressableBox } from "@/components/base/Touchable";

/** Dims while pressed. Without the spring of `Touchable`, dozens can mount at once. */
export function PlainTouchable({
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
