import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { PickerChip } from "@/components/forms/PickerChip";
import { PickerRow } from "@/components/forms/PickerRow";
import { buildProfileOption } from "@/components/forms/profile-options";
import { RowGroup } from "@/components/lists/RowGroup";
import { useRiderCreation } from "@/components/membership/useRiderCreation";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import type { LessonEdits, LessonForm } from "@/lib/bookings/forms/lesson";
import { findById } from "@/lib/core/collections";
import { getProfileName, listBarnCategories, listMembers } from "@/lib/core/selectors";
import { isClient } from "@/lib/permissions";
import { LengthChip } from "@/screens/booking/lesson/LengthChip";
import { OwnTrainerCard } from "@/screens/booking/lesson/OwnTrainerCard";
import { TrainerChip } from "@/screens/booking/TrainerChip";

interface LessonParticipantsProps {
  form: LessonForm;
  onChange: (changes: LessonEdits) => void;
}

export function LessonParticipants({ form, onChange }: LessonParticipantsProps): ReactNode {
  const records = useRecords();
  const viewer = useProfile();
  const renderAddButton = useRiderCreation();
  const { trainerProfileId, clientProfileId, slotMinutes } = form.query;
  const categoryChip = form.categoryId !== null && (
    <PickerChip
      title="Category"
      tone="primary"
      options={listBarnCategories(records).map(({ id, name }) => ({ value: id, label: name }))}
      value={form.categoryId}
      onChange={(categoryId) => onChange({ categoryId })}
    />
  );

  function changeRider(riderId: string): void {
    const horse = findById(records.horses, form.query.horseId);
    const isPreviousRidersHorse = horse?.ownerProfileId === clientProfileId;
    onChange({
      clientProfileId: riderId,
      horseId: isPreviousRidersHorse ? undefined : horse?.id,
      wasOffered: false,
    });
  }

  if (isClient(viewer)) {
    return (
      <OwnTrainerCard
        name={getProfileName(records, trainerProfileId)}
        slotMinutes={slotMinutes}
        trailing={categoryChip}
      />
    );
  }
  return (
    <RowGroup>
      <PickerRow
        title="Rider"
        icon="person-outline"
        options={listMembers(records, "client").map(buildProfileOption)}
        value={clientProfileId ?? undefined}
        onChange={changeRider}
        renderAddButton={renderAddButton}
      />
      <Box
        flexDirection="row"
        flexWrap="wrap"
        columnGap="s"
        paddingHorizontal="l"
        paddingVertical="s"
      >
        <TrainerChip
          kind="lesson"
          trainerProfileId={trainerProfileId}
          onChange={(trainerId) => onChange({ trainerProfileId: trainerId, start: null })}
        />
        {categoryChip}
        <LengthChip
          slotMinutes={slotMinutes}
          onChange={(minutes) => onChange({ slotMinutes: minutes, wasOffered: false })}
        />
      </Box>
    </RowGroup>
  );
}
