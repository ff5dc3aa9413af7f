import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ClientTrainerPicker } from "@/components/membership/ClientTrainerPicker";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { useRecords } from "@/hooks/useProfileSession";
import { useTrainerOptions } from "@/hooks/useTrainerOptions";
import type { Profile } from "@/lib/records";
import { findAssignedTrainer } from "@/lib/selectors";
import { MemberRow } from "@/screens/network/MemberRow";
import { useCanManageBarn } from "@/screens/network/usePermissions";

interface TrainerSectionProps {
  client: Profile;
}

/** A client's trainer, whom the barn can change. */
export function TrainerSection({ client }: TrainerSectionProps): ReactNode {
  const trainer = findAssignedTrainer(useRecords(), client.id);
  const trainerOptions = useTrainerOptions();
  const canAssign = useCanManageBarn() && trainerOptions.length > 0;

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
