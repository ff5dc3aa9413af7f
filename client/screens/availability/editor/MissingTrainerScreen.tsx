import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button } from "@/components/buttons/Button";
import { HelmetOnFenceScene } from "@/components/illustrations/HelmetOnFenceScene";
import { Screen } from "@/components/layout/Screen";
import { UnavailableScreen } from "@/components/layout/UnavailableScreen";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { useOpenTab } from "@/hooks/useOpenRoute";

interface MissingTrainerScreenProps {
  title: string;
  /** False if the barn has no trainer yet. */
  wasRemoved: boolean;
}

export function MissingTrainerScreen({ title, wasRemoved }: MissingTrainerScreenProps): ReactNode {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  if (wasRemoved) {
    return (
      <UnavailableScreen
        screenTitle={title}
        illustration={<HelmetOnFenceScene />}
        title="No longer a trainer here"
        message="This trainer has left the barn, so there’s nothing to set."
      />
    );
  }
  const footer = (
    <>
      <Button label="Open Network" onPress={() => openTab({ screen: "Network" })} />
      <Button
        label="I teach here myself"
        variant="tinted"
        onPress={() => navigation.navigate("AddOwnerTrainer")}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <IllustratedMessage
        illustration={<HelmetOnFenceScene />}
        title="No trainers yet"
        message="Show a trainer the join code in Network, then approve them."
      />
    </Screen>
  );
}
