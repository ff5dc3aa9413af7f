import type { ReactNode } from "react";

import { OpenGateScene } from "@/components/illustrations/OpenGateScene";
import { Screen } from "@/components/layout/Screen";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { useOpenTab } from "@/hooks/useOpenRoute";

interface OutcomeScreenProps {
  screenTitle: string;
  title: string;
  message: string;
}

/** Replaces a screen whose action is complete or unavailable. */
export function OutcomeScreen({ screenTitle, title, message }: OutcomeScreenProps): ReactNode {
  const openTab = useOpenTab();
  return (
    <Screen title={screenTitle}>
      <IllustratedMessage
        title={title}
        message={message}
        illustration={<OpenGateScene />}
        action={{ label: "Open Network", onPress: () => openTab({ screen: "Network" }) }}
      />
    </Screen>
  );
}
