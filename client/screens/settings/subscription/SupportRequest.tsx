import type { ReactNode } from "react";

import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { useSupportEmail } from "@/hooks/useSupportEmail";
import { ERROR_MESSAGES } from "@/lib/core/error-messages";

interface SupportRequestProps {
  isSubscribed: boolean;
}

/** Takes the place of the plans in a build that is connected to no store. */
export function SupportRequest({ isSubscribed }: SupportRequestProps): ReactNode {
  const profile = useProfile();
  const { barn } = useRecords();
  const support = useSupportEmail();
  const verb = isSubscribed ? "renew" : "subscribe";
  const subject = `Tackboard subscription for ${profile.displayName}`;
  const body = `I’d like to ${verb}.\n\nBarn: ${barn.name}\nProfile ID: ${profile.id}\n`;

  return (
    <>
      <ErrorBanner message={support?.errorMessage} />
      <Text variant="secondary" textAlign="center">
        {ERROR_MESSAGES.billing_unavailable}
        {support && " Email us, and we’ll set yours up."}
      </Text>
      {support && (
        <Button
          label={`Email us to ${verb}`}
          icon="mail-outline"
          onPress={() => support.composeEmail(subject, body)}
        />
      )}
    </>
  );
}
