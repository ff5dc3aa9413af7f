import { type ReactNode, useState } from "react";

import { PickerRow } from "@/components/forms/PickerRow";
import { ProfileFields } from "@/components/forms/ProfileFields";
import { RowGroup } from "@/components/lists/RowGroup";
import {
  findDefaultTrainerId,
  NO_TRAINER_OPTION,
  useClientTrainerOptions,
} from "@/components/membership/useTrainerOptions";
import { useRetriedCreation } from "@/hooks/forms/useRetriedCreation";
import { useProfileSession } from "@/hooks/useProfileSession";
import type { ProfileValues } from "@/lib/profiles/profile-form";
import { NewMemberForm } from "@/screens/network/add/NewMemberForm";
import { ImportRidersRow } from "@/screens/network/import/ImportRidersRow";
import { addRider } from "@/services/api/members";
import { generateId } from "@/services/ids";
import type { ScreenProps } from "@/types/routes";

export function AddRiderScreen({ route }: ScreenProps<"AddRider">): ReactNode {
  const session = useProfileSession();
  const runCreation = useRetriedCreation();
  const [id] = useState(generateId);
  const trainerOptions = useClientTrainerOptions(null);
  const [trainerProfileId, setTrainerProfileId] = useState(findDefaultTrainerId(trainerOptions));

  function createRider({ displayName }: ProfileValues): Promise<void> {
    return runCreation({
      createRecord: () =>
        addRider(session.api, { id, displayName, trainerProfileId }).then(() => session),
      drafts: [
        { type: "saveProfile", payload: { id, displayName } },
        { type: "assignClientTrainer", payload: { clientProfileId: id, trainerProfileId } },
      ],
    });
  }

  return (
    <NewMemberForm
      title="Add a rider"
      introduction="For a rider who doesn’t use the app. You and your trainers book for them, and they need no subscription."
      submitLabel="Add rider"
      initialName={route.params?.displayName}
      createMember={createRider}
    >
      <ProfileFields nameLabel="Rider’s name" isOwnName={false} hasOffers={false} />
      {trainerOptions.length > 0 && (
        <RowGroup>
          <PickerRow
            icon="person-outline"
            title="Trainer"
            options={[...trainerOptions, NO_TRAINER_OPTION]}
            value={trainerProfileId}
            onChange={setTrainerProfileId}
          />
        </RowGroup>
      )}
      <RowGroup>
        <ImportRidersRow />
      </RowGroup>
    </NewMemberForm>
  );
}
