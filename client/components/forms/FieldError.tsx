import type { ReactNode } from "react";

import { AnnouncedText } from "@/components/base/AnnouncedText";

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactNode {
  if (!message) return null;
  return (
    <AnnouncedText role="alert" variant="label" color="danger">
      {message}
    </AnnouncedText>
  );
}
