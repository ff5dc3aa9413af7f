import type { ReactNode } from "react";

import { IllustratedMessage } from "@/components/IllustratedMessage";
import { OpenGateScene } from "@/components/illustrations/OpenGateScene";
import { Screen } from "@/components/layout/Screen";
import { useOpenTab } from "@/hooks/useOpenTab";

interface OutcomeScreenProps {
  screenTitle: string;
  title: string;
  message: string;
}

/** Replaces a screen that has nothing left to do. */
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
