import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { IllustratedMessage } from "@/components/IllustratedMessage";
import { StallScene } from "@/components/illustrations/StallScene";
import { Screen } from "@/components/layout/Screen";

export function MissingHorseScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title="Horse">
      <IllustratedMessage
        illustration={<StallScene />}
        title="No longer here"
        message="This horse was deleted or has a new owner. Past bookings keep its name in History."
        action={{ label: "Go back", onPress: navigation.goBack }}
      />
    </Screen>
  );
}
