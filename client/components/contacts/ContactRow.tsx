import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { IconButton } from "@/components/buttons/IconButton";
import { FieldError } from "@/components/forms/FieldError";
import { Avatar } from "@/components/images/Avatar";
import { ROW_LAYOUT } from "@/components/lists/ListRow";
import { useIsWindowNarrow } from "@/hooks/layout/useWindowSize";
import { useServices } from "@/hooks/useRuntime";
import type { Contact } from "@/lib/profiles/contacts";
import { parsePhoneNumber } from "@/lib/profiles/phone-numbers";

interface ContactRowProps extends Contact {
  /** What a text message starts with. */
  textBody?: string;
}

export function ContactRow({
  name,
  description,
  phone,
  textBody = "",
}: ContactRowProps): ReactNode {
  const { dialer } = useServices();
  const isNarrow = useIsWindowNarrow();
  const [errorMessage, setErrorMessage] = useState<string>();
  const number = parsePhoneNumber(phone);

  async function reportFailure(launch: Promise<boolean>, message: string): Promise<void> {
    setErrorMessage((await launch) ? undefined : message);
  }

  return (
    <Box {...ROW_LAYOUT}>
      {!(isNarrow && number) && <Avatar name={name} size={38} />}
      <Box flex={1}>
        <Text variant="strong">{name}</Text>
        {description !== "" && <Text variant="secondary">{description}</Text>}
        {phone !== "" && (
          <Text variant="secondary" selectable>
            {phone}
          </Text>
        )}
        <FieldError message={errorMessage} />
      </Box>
      {number && (
        <Box flexDirection="row" gap="s">
          <IconButton
            icon="chatbubble-outline"
            label={`Text ${name}`}
            backgroundColor="primaryTint"
            onPress={() =>
              void reportFailure(dialer.composeText(number, textBody), "The text wasn’t sent.")
            }
          />
          <IconButton
            icon="call-outline"
            label={`Call ${name}`}
            backgroundColor="primaryTint"
            onPress={() => void reportFailure(dialer.startCall(number), "The call didn’t start.")}
          />
        </Box>
      )}
    </Box>
  );
}
