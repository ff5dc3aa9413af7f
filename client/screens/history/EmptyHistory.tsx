import type { ReactNode } from "react";

import { RosetteScene } from "@/components/illustrations/RosetteScene";
import { SignpostScene } from "@/components/illustrations/SignpostScene";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { useOpenTab } from "@/hooks/useOpenRoute";
import { useCanWrite } from "@/hooks/usePermissions";

interface EmptyHistoryProps {
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function EmptyHistory({ isFiltered, onClearFilter }: EmptyHistoryProps): ReactNode {
  const openTab = useOpenTab();
  const hasWriteAccess = useCanWrite();
  if (isFiltered) {
    return (
      <IllustratedMessage
        illustration={<SignpostScene />}
        title="Nothing matches"
        message="No past or cancelled bookings fit these filters."
        action={{ label: "Clear filters", onPress: onClearFilter }}
      />
    );
  }
  const bookAction = { label: "Book", onPress: () => openTab({ screen: "Lesson" }) };
  return (
    <IllustratedMessage
      illustration={<RosetteScene />}
      title="No history yet"
      message="Lessons and training days show up here once they’re over or cancelled."
      action={hasWriteAccess ? bookAction : undefined}
    />
  );
}
