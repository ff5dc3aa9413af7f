import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { IllustratedMessage } from "@/components/IllustratedMessage";
import { SealedLetterScene } from "@/components/illustrations/SealedLetterScene";
import { Screen } from "@/components/layout/Screen";
import type { ScreenProps } from "@/navigation/stack";

export function EmailAddedScreen({ navigation, route }: ScreenProps<"EmailAdded">): ReactNode {
  return (
    <Screen title="Your email" footer={<Button label="Done" onPress={navigation.goBack} />}>
      <IllustratedMessage
        title="Email added"
        message={`Sign in with ${route.params.email} to use Tackboard on any phone.`}
        illustration={<SealedLetterScene />}
      />
    </Screen>
  );
}
