import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";

import { FieldError } from "@/components/forms/FieldError";
import { PickerRow } from "@/components/forms/PickerRow";
import { buildProfileOption } from "@/components/forms/profile-options";
import { StepperRow } from "@/components/forms/StepperRow";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { MinLevelRow } from "@/components/levels/MinLevelRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { sortByName } from "@/lib/core/collections";
import { isMember } from "@/lib/core/selectors";
import { canManageBarn, isBarnProfile } from "@/lib/permissions";
import { DEFAULT_MAX_LESSONS_PER_DAY, type HorseValues } from "@/screens/horses/edit/horse-form";

interface OwnershipFieldsProps {
  control: Control<HorseValues>;
  isNew: boolean;
}

/** Staff's choice between a lesson horse, with its daily maximum, and a member's horse. */
export function OwnershipFields({ control, isNew }: OwnershipFieldsProps): ReactNode {
  const records = useRecords();
  const canManage = canManageBarn(useProfile());
  const { field: barnField } = useController({
    control,
    name: "isOwnedByBarn",
    rules: { deps: "memberProfileId" },
  });
  const { field: memberField, fieldState } = useController({ control, name: "memberProfileId" });
  const { field: maximumField } = useController({ control, name: "maxLessonsPerDay" });
  const { field: levelField } = useController({ control, name: "minLevelId" });
  const isOwnedByBarn = barnField.value;

  // A former member stays selectable for a horse that they already own.
  const owners = records.profiles.filter(
    (profile) => !isBarnProfile(profile) && (isMember(profile) || profile.id === memberField.value),
  );
  const ownerOptions = sortByName(owners, ({ displayName }) => displayName).map(buildProfileOption);
  const canChangeOwner = (canManage || isNew) && owners.length > 0;

  if (!canChangeOwner && !isOwnedByBarn) return null;
  return (
    <>
      <RowGroup>
        {canChangeOwner && (
          <SwitchRow
            title="Lesson horse"
            subtitle="The barn’s own, for its riders"
            isOn={isOwnedByBarn}
            onChange={barnField.onChange}
          />
        )}
        {canManage && !isOwnedByBarn && (
          <PickerRow
            title="Owner"
            icon="person-outline"
            options={ownerOptions}
            value={memberField.value}
            onChange={memberField.onChange}
          />
        )}
        {isOwnedByBarn && (
          <SwitchRow
            title="Daily maximum"
            subtitle="Limits lessons and classes"
            isOn={maximumField.value !== null}
            onChange={(isOn) => maximumField.onChange(isOn ? DEFAULT_MAX_LESSONS_PER_DAY : null)}
          />
        )}
        {isOwnedByBarn && maximumField.value !== null && (
          <StepperRow
            title="Rides a day"
            value={maximumField.value}
            limits={FIELD_LIMITS.SaveHorsePayload.maxLessonsPerDay}
            onChange={maximumField.onChange}
          />
        )}
        {isOwnedByBarn && records.levels.length > 0 && (
          <MinLevelRow minLevelId={levelField.value} onChange={levelField.onChange} />
        )}
      </RowGroup>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
