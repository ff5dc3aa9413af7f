import type { ReactNode } from "react";

import { Button } from "@/components/buttons/Button";
import { SealedLetterScene } from "@/components/illustrations/SealedLetterScene";
import { Screen } from "@/components/layout/Screen";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import type { ScreenProps } from "@/types/routes";

export function EmailAddedScreen({ navigation, route }: ScreenProps<"EmailAdded">): ReactNode {
  return (
    <Screen title="Your email" footer={<Button label="Done" onPress={navigation.goBack} />}>
      <IllustratedMessage
        title={route.params.isEarlierAttempt ? "Your first try went through" : "Email added"}
        message={`Sign in with ${route.params.email} to use Tackboard on any phone.`}
        illustration={<SealedLetterScene />}
      />
    </Screen>
  );
}
