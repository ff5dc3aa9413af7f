import type { ReactNode } from "react";

import { Avatar } from "@/components/Avatar";
import { Box } from "@/components/Box";
import { Card } from "@/components/Card";
import { PickerChip } from "@/components/forms/PickerChip";
import { PickerRow } from "@/components/forms/PickerRow";
import { RowGroup } from "@/components/RowGroup";
import { Text } from "@/components/Text";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import type { LessonEdits, LessonForm } from "@/lib/booking-forms/lesson";
import { getProfileName, listBarnCategories, listMembers } from "@/lib/selectors";
import { LengthChip } from "@/screens/booking/lesson/LengthChip";
import { buildProfileOption } from "@/screens/booking/profile-options";
import { TrainerChip } from "@/screens/booking/TrainerChip";

interface LessonParticipantsProps {
  form: LessonForm;
  onChange: (changes: LessonEdits) => void;
}

export function LessonParticipants({ form, onChange }: LessonParticipantsProps): ReactNode {
  const records = useRecords();
  const { role } = useProfile();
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
    // A picked time belongs to the current trainer, so the rider's own trainer must not take over.
    onChange({
      clientProfileId: riderId,
      horseId: undefined,
      ...(form.start !== null && { trainerProfileId }),
    });
  }

  if (role === "client") {
    const trainerName = getProfileName(records, trainerProfileId);
    return (
      <Card
        flexDirection="row"
        flexWrap="wrap"
        alignItems="center"
        columnGap="s"
        paddingVertical="m"
      >
        <Box flexGrow={1} flexBasis={190} flexDirection="row" alignItems="center" gap="m">
          <Avatar name={trainerName} />
          <Box flex={1}>
            <Text variant="strong">{trainerName}</Text>
            <Text variant="secondary">{`Your trainer · ${slotMinutes} min`}</Text>
          </Box>
        </Box>
        {categoryChip}
      </Card>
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
