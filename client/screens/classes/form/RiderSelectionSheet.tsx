import { type ReactElement, type ReactNode, useState } from "react";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { ChoiceRow } from "@/components/forms/ChoiceRow";
import { buildProfileOption } from "@/components/forms/profile-options";
import { SearchField } from "@/components/forms/SearchField";
import { IconNote } from "@/components/IconNote";
import { ScreenList } from "@/components/layout/ScreenList";
import { Sheet } from "@/components/Sheet";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { formatCount, joinDetails } from "@/lib/format/text";
import { describeRosterMember, searchProfiles } from "@/lib/members/roster";
import type { Profile } from "@/lib/records";
import { listMembers } from "@/lib/selectors";
import { NoClientsSheet } from "@/screens/classes/NoClientsSheet";
import { FIELD_LIMITS } from "@/services/api/limits.generated";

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
        <IconNote icon="search" text="No client has that name. Check the spelling." />
      )}
    </Sheet>
  );
}
