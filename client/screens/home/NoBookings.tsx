import type { ReactNode } from "react";

import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { useOpenTab } from "@/hooks/useOpenRoute";
import { useCanWrite } from "@/hooks/usePermissions";

interface NoBookingsProps {
  message: string;
  /** Omitted while the profile has nobody to book with. */
  onBook?: () => void;
}

export function NoBookings({ message, onBook }: NoBookingsProps): ReactNode {
  const openTab = useOpenTab();
  const hasWriteAccess = useCanWrite();
  if (!hasWriteAccess) {
    return (
      <IllustratedMessage
        title="Nothing coming up"
        message="Past lessons and training days are still in History."
        action={{ label: "Open History", onPress: () => openTab({ screen: "History" }) }}
      />
    );
  }
  return (
    <IllustratedMessage
      title="No bookings yet"
      message={message}
      action={onBook && { label: "Book", onPress: onBook }}
    />
  );
}
