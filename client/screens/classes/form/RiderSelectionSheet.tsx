import { type ReactElement, type ReactNode, useState } from "react";

import { Card } from "@/components/base/Card";
import { Divider } from "@/components/base/Divider";
import { Button } from "@/components/buttons/Button";
import { ChoiceRow } from "@/components/forms/ChoiceRow";
import { buildProfileOption } from "@/components/forms/profile-options";
import { SearchField } from "@/components/forms/SearchField";
import { ScreenList } from "@/components/layout/ScreenList";
import { Sheet } from "@/components/layout/Sheet";
import { useRiderCreation } from "@/components/membership/useRiderCreation";
import { IconNote } from "@/components/messages/IconNote";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import type { Profile } from "@/lib/core/records";
import { listMembers } from "@/lib/core/selectors";
import { formatCount, joinDetails } from "@/lib/core/text";
import { describeRosterMember, searchProfiles } from "@/lib/memberships/roster";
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
  const [query, setQuery] = useState("");
  const clients = listMembers(records, "client");
  const matches = searchProfiles(clients, query);

  function renderClient(client: Profile): ReactElement {
    const isSelected = selectedIds.includes(client.id);
    const isDisabled = !isSelected && selectedIds.length >= MAX_RIDER_COUNT;
    return (
      <ChoiceRow
        {...buildProfileOption(client)}
        role="checkbox"
        description={
          isDisabled
            ? `A class holds at most ${MAX_RIDER_COUNT} riders`
            : describeRosterMember(records, viewer, client)
        }
        isSelected={isSelected}
        isDisabled={isDisabled}
        onPress={() => onToggle(client.id)}
      />
    );
  }

  if (clients.length === 0) return <NoClientsSheet onClose={onClose} />;

  const doneLabel = joinDetails(
    "Done",
    selectedIds.length > 0 && formatCount(selectedIds.length, "rider"),
  );
  return (
    <Sheet
      title="Choose riders"
      hasOwnScrolling
      footer={<Button label={doneLabel} onPress={onClose} />}
      onClose={onClose}
    >
      <SearchField placeholder="Search by name" query={query} onChangeQuery={setQuery} />
      {matches.length > 0 ? (
        <Card flex={1} padding="none" overflow="hidden">
          <ScreenList
            data={matches}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => renderClient(item)}
            ItemSeparatorComponent={Divider}
            contentContainerStyle={{ padding: 0 }}
          />
        </Card>
      ) : (
        <>
          <IconNote icon="search" text="No client has that name. Check the spelling." />
          {selectedIds.length < MAX_RIDER_COUNT && renderAddButton(query, onToggle)}
        </>
      )}
    </Sheet>
  );
}
