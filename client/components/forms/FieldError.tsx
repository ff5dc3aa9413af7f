import type { ReactNode } from "react";

import { Text } from "@/components/Text";

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactNode {
  if (!message) return null;
  return (
    <Text role="alert" variant="label" color="danger">
      {message}
    </Text>
  );
}
