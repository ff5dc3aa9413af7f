import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ClosedGateScene } from "@/components/illustrations/ClosedGateScene";
import { Screen } from "@/components/layout/Screen";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";

interface UnavailableScreenProps {
  screenTitle: string;
  title: string;
  message: string;
  illustration?: ReactNode;
}

/** Replaces a screen whose record is deleted or can no longer be changed. */
export function UnavailableScreen({
  screenTitle,
  illustration = <ClosedGateScene />,
  ...messageProps
}: UnavailableScreenProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title={screenTitle}>
      <IllustratedMessage
        {...messageProps}
        illustration={illustration}
        action={{ label: "Go back", onPress: navigation.goBack }}
      />
    </Screen>
  );
}
