import type { ReactNode } from "react";

import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { useAccess } from "@/hooks/useClock";
import { useOpenTab } from "@/hooks/useOpenRoute";
import { canWrite } from "@/lib/core/access";

interface NoBookingsProps {
  message: string;
  /** Omitted while the profile has nobody to book with. */
  onBook?: () => void;
}

export function NoBookings({ message, onBook }: NoBookingsProps): ReactNode {
  const openTab = useOpenTab();
  const access = useAccess();
  if (!canWrite(access)) {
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
