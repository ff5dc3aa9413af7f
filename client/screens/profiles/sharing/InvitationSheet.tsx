import type { ReactNode } from "react";

import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { Sheet } from "@/components/layout/Sheet";
import { CodeCard } from "@/components/membership/CodeCard";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useRuntime";
import { buildSharingMessage, formatInvitationCode } from "@/lib/profiles/invitation-codes";

interface InvitationSheetProps {
  profileName: string;
  code: string;
  onClose: () => void;
}

export function InvitationSheet({ profileName, code, onClose }: InvitationSheetProps): ReactNode {
  const { sharing } = useServices();
  const codeSharing = useAction(() => sharing.shareText(buildSharingMessage(profileName, code)));
  const footer = (
    <>
      <ErrorBanner message={codeSharing.errorMessage} />
      <Button label="Send the code" icon="share-outline" onPress={codeSharing.run} />
    </>
  );
  return (
    <Sheet title="Invitation code" onClose={onClose} footer={footer}>
      <CodeCard label={profileName} code={formatInvitationCode(code)} />
      <Text color="secondaryText" textAlign="center">
        On their phone, they choose “More options”, then “Use a shared profile”, and enter this
        code. It works once, within seven days, and isn’t shown again.
      </Text>
    </Sheet>
  );
}
