import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { useProfile } from "@/hooks/useProfileSession";
import { describeBlocker } from "@/lib/booking-forms/blocker-messages";

export function NoClientsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const openRoute = useOpenRoute();
  const { title, message, actionLabel, route } = describeBlocker(
    { blocker: "noClients", kind: "lesson" },
    useProfile(),
  );

  function openNextStep(): void {
    onClose();
    openRoute(route);
  }

  return (
    <Sheet
      title={title}
      footer={<Button label={actionLabel} onPress={openNextStep} />}
      onClose={onClose}
    >
      <Text color="secondaryText">{message}</Text>
    </Sheet>
  );
}
