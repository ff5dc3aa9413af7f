import type { ReactNode } from "react";

import { Button } from "@/components/buttons/Button";
import { OpenGateScene } from "@/components/illustrations/OpenGateScene";
import { Screen } from "@/components/layout/Screen";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { useAction } from "@/hooks/useAction";
import { useRuntime } from "@/hooks/useRuntime";
import type { EarlierSignUp } from "@/screens/onboarding/join/useSignUp";
import { activateNewProfile } from "@/services/profile-import";

export function EarlierSignUpScreen({ accountId, profile, barn }: EarlierSignUp): ReactNode {
  const runtime = useRuntime();
  const activation = useAction(() => activateNewProfile(runtime, accountId, profile.id));
  const verb = profile.state === "pending" ? "asked to join" : "joined";
  const footer = (
    <>
      <ErrorBanner message={activation.errorMessage} />
      <Button label="Continue" isPending={activation.isPending} onPress={activation.run} />
    </>
  );
  return (
    <Screen title="Join a barn" footer={footer}>
      <IllustratedMessage
        illustration={<OpenGateScene />}
        title="Your first try went through"
        message={`You ${verb} ${barn.name} as ${profile.displayName}. What you changed after that wasn’t saved.`}
      />
    </Screen>
  );
}
