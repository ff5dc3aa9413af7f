import type { ReactNode } from "react";

import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { Sheet } from "@/components/layout/Sheet";
import { CodeCard } from "@/components/membership/CodeCard";
import { ShareCodeButton } from "@/components/membership/ShareCodeButton";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { formatJoinCode } from "@/lib/barns/invitation";
import { replaceJoinCode } from "@/services/api/members";

interface JoinCodeSheetProps {
  joinCode: string;
  onClose: () => void;
}

export function JoinCodeSheet({ joinCode, onClose }: JoinCodeSheetProps): ReactNode {
  const session = useProfileSession();
  const { barn } = useRecords();
  const { confirmAction } = useServices();
  const replacement = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: "Replace the join code?",
      message: "The old code stops working. Everyone who has joined stays.",
      confirmLabel: "Replace",
      cancelLabel: "Keep",
    });
    if (!isConfirmed) return;
    await replaceJoinCode(session.api);
    await session.requestSync();
  });
  const footer = (
    <>
      <ErrorBanner message={replacement.errorMessage} />
      <ShareCodeButton joinCode={joinCode} />
      <Button
        label="Replace the code"
        variant="plain"
        isPending={replacement.isPending}
        onPress={replacement.run}
      />
    </>
  );
  return (
    <Sheet title="Join code" onClose={onClose} footer={footer}>
      <CodeCard label={barn.name} code={formatJoinCode(joinCode)} />
      <Text color="secondaryText" textAlign="center">
        {barn.state === "trial"
          ? "During your free trial, a client who types this code is in at once. A trainer waits for your approval."
          : "Whoever types this code sends you a request to approve."}
      </Text>
    </Sheet>
  );
}
