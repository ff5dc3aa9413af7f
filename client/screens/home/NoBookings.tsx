import type { ReactNode } from "react";

import { IllustratedMessage } from "@/components/IllustratedMessage";
import { useAccess } from "@/hooks/useClock";
import { useOpenTab } from "@/hooks/useOpenTab";
import { canWrite } from "@/lib/access";

interface NoBookingsProps {
  message: string;
  /** Left out while the profile has nobody to book with. */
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
