import type { ReactNode } from "react";

import { Button } from "@/components/buttons/Button";
import { Sheet } from "@/components/layout/Sheet";
import { RowGroup } from "@/components/lists/RowGroup";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAccountEmail } from "@/hooks/accounts/useAccountEmail";
import { useAction } from "@/hooks/useAction";
import { useProfile, useProfileSession } from "@/hooks/useProfileSession";
import { useRuntime } from "@/hooks/useRuntime";
import { isBarnProfile } from "@/lib/permissions";
import {
  buildRevocationConfirmation,
  buildTransferConfirmation,
} from "@/screens/profiles/sharing/confirmations";
import { DelegateRow } from "@/screens/profiles/sharing/DelegateRow";
import { revokeDelegate, transferProfile } from "@/services/api/delegates";
import type { DelegateRecord } from "@/types/api.generated";

interface DelegateSheetProps {
  delegate: DelegateRecord;
  onRevoked: () => Promise<unknown>;
  onClose: () => void;
}

export function DelegateSheet({ delegate, onRevoked, onClose }: DelegateSheetProps): ReactNode {
  const runtime = useRuntime();
  const session = useProfileSession();
  const profile = useProfile();
  const hasEmail = useAccountEmail() !== null;
  const { confirmAction } = runtime.services;

  const revocation = useAction(async () => {
    if (!(await confirmAction(buildRevocationConfirmation(delegate)))) return;
    await revokeDelegate(session.api, profile.id, delegate.accountId);
    await onRevoked();
    onClose();
  });

  const transfer = useAction(async () => {
    const confirmation = buildTransferConfirmation(session.store.getState(), delegate, hasEmail);
    if (!(await confirmAction(confirmation))) return;
    const sendRequest = (): Promise<void> =>
      transferProfile(session.api, profile.id, delegate.accountId);
    // The pull shows who holds the profile now, also if the response was lost.
    if (hasEmail) await sendRequest().finally(() => session.requestSync());
    else await runtime.closeProfiles([session], sendRequest);
    onClose();
  });

  const footer = (
    <>
      <ErrorBanner message={revocation.errorMessage ?? transfer.errorMessage} />
      <Button
        variant="tinted"
        icon="key-outline"
        label={isBarnProfile(profile) ? "Hand over the barn" : "Hand over the profile"}
        isPending={transfer.isPending}
        onPress={transfer.run}
      />
      <Button
        variant="danger"
        icon="person-remove-outline"
        label="Stop sharing"
        isPending={revocation.isPending}
        onPress={revocation.run}
      />
    </>
  );
  return (
    <Sheet title="Shared with" onClose={onClose} footer={footer}>
      <RowGroup>
        <DelegateRow delegate={delegate} />
      </RowGroup>
    </Sheet>
  );
}
