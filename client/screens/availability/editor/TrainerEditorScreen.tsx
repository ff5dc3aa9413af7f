import { useNavigation } from "@react-navigation/native";
import { type ComponentType, type ReactNode, useState } from "react";

import { PickerRow } from "@/components/forms/PickerRow";
import { buildProfileOption } from "@/components/forms/profile-options";
import { RowGroup } from "@/components/lists/RowGroup";
import { Banner } from "@/components/messages/Banner";
import { useConfirmDiscard } from "@/hooks/forms/useDiscardGuard";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { findById } from "@/lib/core/collections";
import { listMembers } from "@/lib/core/selectors";
import { canManageBarn } from "@/lib/permissions";
import { EditorScreen } from "@/screens/availability/editor/EditorScreen";
import { MissingTrainerScreen } from "@/screens/availability/editor/MissingTrainerScreen";
import { type DraftState, useDrafts } from "@/screens/availability/editor/useDrafts";

const OFFER_NAMES = { offersLessons: "lessons", offersTraining: "training" };

export interface TrainerFieldsProps {
  trainerProfileId: string;
  draftState: DraftState;
}

interface TrainerEditorScreenProps {
  title: string;
  saveLabel: string;
  initialTrainerId: string | undefined;
  /** What the trainer must offer for these settings to have an effect. */
  requiredOffer: keyof typeof OFFER_NAMES;
  Fields: ComponentType<TrainerFieldsProps>;
}

/** An editor of one trainer's settings: a trainer's own, or those of any that the barn picks. */
export function TrainerEditorScreen({
  title,
  saveLabel,
  initialTrainerId,
  requiredOffer,
  Fields,
}: TrainerEditorScreenProps): ReactNode {
  const navigation = useNavigation();
  const profile = useProfile();
  const trainers = listMembers(useRecords(), "trainer");
  const draftState = useDrafts();
  const confirmDiscard = useConfirmDiscard(draftState.drafts.length > 0);
  const defaultTrainer = trainers.find((candidate) => candidate[requiredOffer]) ?? trainers[0];
  const [selectedId, setSelectedId] = useState(initialTrainerId ?? defaultTrainer?.id);
  const canPickTrainer = canManageBarn(profile);
  const trainer = findById(
    trainers,
    canPickTrainer ? (selectedId ?? defaultTrainer?.id) : profile.id,
  );

  function selectTrainer(trainerId: string): void {
    if (trainerId === trainer?.id) return;
    void confirmDiscard(() => {
      draftState.clearDrafts();
      setSelectedId(trainerId);
    });
  }

  if (!trainer) return <MissingTrainerScreen title={title} wasRemoved={selectedId !== undefined} />;
  return (
    <EditorScreen
      key={trainer.id}
      title={title}
      subtitle={trainer.displayName}
      saveLabel={saveLabel}
      draftState={draftState}
    >
      {canPickTrainer && trainers.length > 1 && (
        <RowGroup>
          <PickerRow
            icon="person-outline"
            title="Trainer"
            options={trainers.map(buildProfileOption)}
            value={trainer.id}
            onChange={selectTrainer}
          />
        </RowGroup>
      )}
      {!trainer[requiredOffer] && (
        <Banner
          tone="warning"
          icon="information-circle-outline"
          message={`${canPickTrainer ? `${trainer.displayName} doesn’t` : "You don’t"} offer ${OFFER_NAMES[requiredOffer]}, so none can be booked.`}
          action={{
            label: "Change",
            onPress: () => navigation.navigate("EditProfile", { profileId: trainer.id }),
          }}
        />
      )}
      <Fields trainerProfileId={trainer.id} draftState={draftState} />
    </EditorScreen>
  );
}
