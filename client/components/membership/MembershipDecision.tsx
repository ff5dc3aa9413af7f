import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { Picker } from "@/components/forms/Picker";
import {
  findDefaultTrainerId,
  NO_TRAINER_OPTION,
  useClientTrainerOptions,
} from "@/components/membership/useTrainerOptions";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useCanWrite } from "@/hooks/usePermissions";
import { useProfileSession } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import type { Profile } from "@/lib/core/records";
import { isTrainer } from "@/lib/permissions";
import { approveRequest, rejectRequest } from "@/services/api/members";

interface MembershipDecisionProps {
  profile: Profile;
}

/** Declines or approves a pending profile. Approving a client also assigns their trainer. */
export function MembershipDecision({ profile }: MembershipDecisionProps): ReactNode {
  const session = useProfileSession();
  const hasWriteAccess = useCanWrite();
  const { confirmAction } = useServices();
  const trainerOptions = useClientTrainerOptions(profile.id);

  const approval = useAction(async (trainerProfileId: string | null) => {
    await approveRequest(session.api, profile.id, { trainerProfileId });
    await session.requestSync();
  });
  const rejection = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Decline ${profile.displayName}?`,
      message: "We’ll let them know. They can ask again later.",
      confirmLabel: "Decline",
      cancelLabel: "Not now",
    });
    if (!isConfirmed) return;
    await rejectRequest(session.api, profile.id);
    await session.requestSync();
  });

  function startApproval(openTrainerPicker: () => void): void {
    const defaultTrainerId = findDefaultTrainerId(trainerOptions);
    if (isTrainer(profile) || trainerOptions.length === 0) approval.run(null);
    else if (defaultTrainerId) approval.run(defaultTrainerId);
    else openTrainerPicker();
  }

  if (!hasWriteAccess) return <Text variant="secondary">Renew to answer this request.</Text>;
  return (
    <Box gap="s">
      <ErrorBanner message={approval.errorMessage ?? rejection.errorMessage} />
      <Box flexDirection="row" gap="s">
        <Box flex={1}>
          <Button
            label="Decline"
            variant="neutral"
            isPending={rejection.isPending}
            onPress={rejection.run}
          />
        </Box>
        <Box flex={1}>
          <Picker
            title={`Trainer for ${profile.displayName}`}
            options={[...trainerOptions, NO_TRAINER_OPTION]}
            value={undefined}
            onChange={approval.run}
            renderTrigger={(openPicker) => (
              <Button
                label="Approve"
                isPending={approval.isPending}
                onPress={() => startApproval(openPicker)}
              />
            )}
          />
        </Box>
      </Box>
    </Box>
  );
}
