import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm, useFormState } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/buttons/Button";
import { FormTextField } from "@/components/forms/FormTextField";
import { SubmitFooter } from "@/components/forms/SubmitFooter";
import { Sheet } from "@/components/layout/Sheet";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { useConfirmDiscard } from "@/hooks/forms/useDiscardGuard";
import { useEditBase } from "@/hooks/forms/useEditBase";
import { useFormSubmit } from "@/hooks/forms/useFormSubmit";
import { useAction } from "@/hooks/useAction";
import { useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { buildRequiredTextSchema } from "@/lib/core/field-schemas";
import { buildEditDrafts } from "@/lib/sync/optimistic/field-edits";
import { describeLevelDeletion } from "@/screens/levels/level-edits";
import { generateId } from "@/services/ids";
import type { LevelRecord } from "@/types/api.generated";

const LIMITS = FIELD_LIMITS.SaveLevelPayload;
const NAME_SCHEMA = buildRequiredTextSchema(LIMITS.name, "Give the level a name.");

interface LevelSheetProps {
  /** Undefined for a new level, which becomes the highest. */
  level?: LevelRecord;
  onClose: () => void;
}

export function LevelSheet({ level, onClose }: LevelSheetProps): ReactNode {
  const session = useProfileSession();
  const { levels } = useRecords();
  const base = useEditBase(level);
  const [id] = useState(() => level?.id ?? generateId());
  const isUnused = (name: string): boolean =>
    levels.every((other) => other.id === id || other.name.toLowerCase() !== name.toLowerCase());
  const form = useForm({
    resolver: zodResolver(
      z.object({ name: NAME_SCHEMA.refine(isUnused, "Another level has that name.") }),
    ),
    defaultValues: { name: level?.name ?? "" },
  });
  const { control } = form;
  const confirmDiscard = useConfirmDiscard(useFormState({ control }).isDirty);

  const submission = useFormSubmit(form, async ({ name }) => {
    const rank = Math.min(
      Math.max(0, ...levels.map((other) => other.rank)) + 1,
      LIMITS.rank.maximum,
    );
    const payload = level ? { id, name } : { id, name, rank };
    await session.enqueueMutations(...buildEditDrafts(base, { type: "saveLevel", payload }));
    onClose();
  });

  return (
    <Sheet
      title={level ? "Edit level" : "New level"}
      footer={<SubmitFooter label="Save level" control={control} submit={submission} />}
      onClose={() => void confirmDiscard(onClose)}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Such as Walk-trot"
        autoCapitalize="sentences"
        autoFocus={!level}
        enterKeyHint="done"
      />
      {level && <DeleteLevelButton level={level} onDeleted={onClose} />}
    </Sheet>
  );
}

interface DeleteLevelButtonProps {
  level: LevelRecord;
  onDeleted: () => void;
}

function DeleteLevelButton({ level, onDeleted }: DeleteLevelButtonProps): ReactNode {
  const session = useProfileSession();
  const records = useRecords();
  const services = useServices();
  const deletion = useAction(async () => {
    const isConfirmed = await services.confirmAction({
      title: `Delete ${level.name}?`,
      message: describeLevelDeletion(records, level),
      confirmLabel: "Delete",
      cancelLabel: "Keep",
    });
    if (!isConfirmed) return;
    await session.enqueueMutations({ type: "deleteLevel", payload: { levelId: level.id } });
    onDeleted();
  });
  return (
    <>
      <ErrorBanner message={deletion.errorMessage} />
      <Button
        label="Delete level"
        variant="danger"
        isPending={deletion.isPending}
        onPress={deletion.run}
      />
    </>
  );
}
