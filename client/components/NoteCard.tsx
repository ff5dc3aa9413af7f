import type { ReactNode } from "react";

import { Card } from "@/components/Card";
import { Text } from "@/components/Text";

interface NoteCardProps {
  message: string;
}

/** Takes the place of a section's rows when it has none. */
export function NoteCard({ message }: NoteCardProps): ReactNode {
  return (
    <Card>
      <Text variant="secondary">{message}</Text>
    </Card>
  );
}
