import { type ReactNode, use, useLayoutEffect, useState } from "react";
import { View } from "react-native";

import { AnnouncedText } from "@/components/base/AnnouncedText";
import { FieldErrorContext } from "@/contexts/FieldErrorContext";

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactNode {
  return message ? <RevealedError message={message} /> : null;
}

function RevealedError({ message }: { message: string }): ReactNode {
  const handlers = use(FieldErrorContext);
  const [view, setView] = useState<View | null>(null);
  useLayoutEffect(() => (view ? handlers?.registerError(view) : undefined), [handlers, view]);
  return (
    <View ref={setView} onLayout={() => view && handlers?.revealFirstError(view)}>
      <AnnouncedText role="alert" variant="label" color="danger">
        {message}
      </AnnouncedText>
    </View>
  );
}
