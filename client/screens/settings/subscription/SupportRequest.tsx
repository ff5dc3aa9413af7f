import { type ReactNode, useState } from "react";

import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { SUPPORT_EMAIL } from "@/constants/configuration";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { ERROR_MESSAGES } from "@/lib/core/error-messages";

interface SupportRequestProps {
  isSubscribed: boolean;
}

/** Takes the place of the plans in a build that is connected to no store. */
export function SupportRequest({ isSubscribed }: SupportRequestProps): ReactNode {
  const profile = useProfile();
  const { barn } = useRecords();
  const { dialer } = useServices();
  const [errorMessage, setErrorMessage] = useState<string>();
  const recipient = SUPPORT_EMAIL;
  const verb = isSubscribed ? "renew" : "subscribe";

  async function composeRequest(address: string): Promise<void> {
    const isOpened = await dialer.composeEmail({
      recipient: address,
      subject: `Tackboard subscription for ${profile.displayName}`,
      body: `I’d like to ${verb}.\n\nBarn: ${barn.name}\nProfile ID: ${profile.id}\n`,
    });
    const advice = `This device can’t send email. Write to ${address} with your name and your barn’s.`;
    setErrorMessage(isOpened ? undefined : advice);
  }

  return (
    <>
      <ErrorBanner message={errorMessage} />
      <Text variant="secondary" textAlign="center">
        {ERROR_MESSAGES.billing_unavailable}
        {recipient && " Email us, and we’ll set yours up."}
      </Text>
      {recipient && (
        <Button
          label={`Email us to ${verb}`}
          icon="mail-outline"
          onPress={() => void composeRequest(recipient)}
        />
      )}
    </>
  );
}
