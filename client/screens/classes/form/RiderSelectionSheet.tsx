import type { ReactNode } from "react";

import { MultiPickerSheet } from "@/components/forms/MultiPickerSheet";
import type { PickerOption } from "@/components/forms/Picker";
import { buildProfileOption } from "@/components/forms/profile-options";
import { useRiderCreation } from "@/components/membership/useRiderCreation";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import type { Profile } from "@/lib/core/records";
import { listMembers } from "@/lib/core/selectors";
import { describeRosterMember } from "@/lib/memberships/roster";
import { NoClientsSheet } from "@/screens/classes/NoClientsSheet";

const MAX_RIDER_COUNT = FIELD_LIMITS.NewGroupClass.capacity.maximum;

interface RiderSelectionSheetProps {
  selectedIds: string[];
  onToggle: (profileId: string) => void;
  onClose: () => void;
}

export function RiderSelectionSheet({
  selectedIds,
  onToggle,
  onClose,
}: RiderSelectionSheetProps): ReactNode {
  const records = useRecords();
  const viewer = useProfile();
  const renderAddButton = useRiderCreation();
  const clients = listMembers(records, "client");

  function buildOption(client: Profile): PickerOption<string> {
    const isSelected = selectedIds.includes(client.id);
    const isDisabled = !isSelected && selectedIds.length >= MAX_RIDER_COUNT;
    const description = isDisabled
      ? `A class holds at most ${MAX_RIDER_COUNT} riders`
      : describeRosterMember(records, viewer, client);
    return { ...buildProfileOption(client), description, isDisabled };
  }

  if (clients.length === 0) return <NoClientsSheet onClose={onClose} />;

  return (
    <MultiPickerSheet
      noun="rider"
      options={clients.map(buildOption)}
      selectedIds={selectedIds}
      onToggle={onToggle}
      renderNoMatchAction={(query) =>
        selectedIds.length < MAX_RIDER_COUNT && renderAddButton(query, onToggle)
      }
      onClose={onClose}
    />
  );
}
