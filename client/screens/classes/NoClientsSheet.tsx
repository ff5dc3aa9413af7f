import type { ReactNode } from "react";

import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { Sheet } from "@/components/layout/Sheet";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { useProfile } from "@/hooks/useProfileSession";
import { describeBlocker } from "@/lib/bookings/forms/blocker-messages";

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
