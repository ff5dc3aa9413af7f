import type { ReactNode } from "react";

import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";

interface NoteCardProps {
  message: string;
}

/** Replaces a section's rows when it has none. */
export function NoteCard({ message }: NoteCardProps): ReactNode {
  return (
    <Card>
      <Text variant="secondary">{message}</Text>
    </Card>
  );
}
