import type { ReactNode } from "react";

import { Picker } from "@/components/forms/Picker";
import {
  NO_TRAINER_OPTION,
  useClientTrainerOptions,
} from "@/components/membership/useTrainerOptions";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useProfileSession, useRecords } from "@/hooks/useProfileSession";
import type { Profile } from "@/lib/core/records";
import { findAssignedTrainer } from "@/lib/core/selectors";

interface ClientTrainerPickerProps {
  client: Profile;
  renderTrigger: (openPicker: () => void) => ReactNode;
}

/** Assigns the picked trainer to `client`. */
export function ClientTrainerPicker({
  client,
  renderTrigger,
}: ClientTrainerPickerProps): ReactNode {
  const session = useProfileSession();
  const trainer = findAssignedTrainer(useRecords(), client.id);
  const trainerOptions = useClientTrainerOptions(client.id);
  const assignment = useAction((trainerProfileId: string | null) =>
    session.enqueueMutations({
      type: "assignClientTrainer",
      payload: { clientProfileId: client.id, trainerProfileId },
    }),
  );
  return (
    <>
      <Picker
        title={`Trainer for ${client.displayName}`}
        options={[...trainerOptions, NO_TRAINER_OPTION]}
        value={trainer?.id ?? null}
        onChange={assignment.run}
        renderTrigger={renderTrigger}
      />
      <ErrorBanner message={assignment.errorMessage} />
    </>
  );
}
