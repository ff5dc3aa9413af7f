import type { ReactNode } from "react";

import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { ClientTrainerPicker } from "@/components/membership/ClientTrainerPicker";
import { useTrainerOptions } from "@/components/membership/useTrainerOptions";
import { useWritePermission } from "@/hooks/usePermissions";
import { useRecords } from "@/hooks/useProfileSession";
import type { Profile } from "@/lib/core/records";
import { findAssignedTrainer } from "@/lib/core/selectors";
import { canManageBarn } from "@/lib/permissions";
import { MemberRow } from "@/screens/network/MemberRow";

interface TrainerSectionProps {
  client: Profile;
}

/** A client's trainer, whom the barn can change. */
export function TrainerSection({ client }: TrainerSectionProps): ReactNode {
  const trainer = findAssignedTrainer(useRecords(), client.id);
  const trainerOptions = useTrainerOptions();
  const canAssign = useWritePermission(canManageBarn) && trainerOptions.length > 0;

  function renderSection(openPicker: () => void): ReactNode {
    return (
      <Section
        title="Trainer"
        action={canAssign && trainer ? { label: "Change", onPress: openPicker } : undefined}
      >
        {trainer ? (
          <RowGroup>
            <MemberRow member={trainer} />
          </RowGroup>
        ) : (
          <Card gap="m">
            <Text variant="secondary">
              No trainer yet. A client can book lessons once the barn assigns one.
            </Text>
            {canAssign && <Button label="Assign a trainer" variant="tinted" onPress={openPicker} />}
          </Card>
        )}
      </Section>
    );
  }

  return <ClientTrainerPicker client={client} renderTrigger={renderSection} />;
}
