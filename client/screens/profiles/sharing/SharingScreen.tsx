import type { ReactNode } from "react";

import { Button } from "@/components/buttons/Button";
import { OpenGateScene } from "@/components/illustrations/OpenGateScene";
import { Screen } from "@/components/layout/Screen";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { useProfileClosure } from "@/hooks/accounts/useProfileClosure";
import { useIsDelegate } from "@/hooks/usePermissions";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { formatProfileName } from "@/lib/profiles/names";
import { DelegateListScreen } from "@/screens/profiles/sharing/DelegateListScreen";
import { revokeDelegate } from "@/services/api/delegates";

export function SharingScreen(): ReactNode {
  return useIsDelegate() ? <DelegatedProfileScreen /> : <DelegateListScreen />;
}

function DelegatedProfileScreen(): ReactNode {
  const profileName = formatProfileName(useProfile(), useRecords().barn);
  const revocation = useProfileClosure(
    {
      title: "Stop using this profile?",
      message: `${profileName} leaves all your phones, and you no longer get its messages. Its bookings stay. To use it again, you need a new code.`,
      confirmLabel: "Stop using it",
      cancelLabel: "Keep it",
    },
    ({ api, profileId, accountId }) => revokeDelegate(api, profileId, accountId),
  );
  const footer = (
    <>
      <ErrorBanner message={revocation.errorMessage} />
      <Button
        variant="danger"
        label="Stop using this profile"
        isPending={revocation.isPending}
        onPress={revocation.run}
      />
    </>
  );
  return (
    <Screen title="Sharing" subtitle={profileName} footer={footer}>
      <IllustratedMessage
        illustration={<OpenGateScene />}
        title="Shared with you"
        message="You can use this profile and get its messages. It belongs to someone else, and only they can share it, hand it over or delete it."
      />
    </Screen>
  );
}
