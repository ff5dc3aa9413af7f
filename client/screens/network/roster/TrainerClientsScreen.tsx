import type { ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScreenList } from "@/components/layout/ScreenList";
import { CardCell } from "@/components/lists/CardCell";
import { NoteCard } from "@/components/messages/NoteCard";
import { useRecords } from "@/hooks/useProfileSession";
import { getProfileName } from "@/lib/core/selectors";
import { listTrainerClients } from "@/lib/memberships/roster";
import { MemberRow } from "@/screens/network/MemberRow";
import type { ScreenProps } from "@/types/routes";

export function TrainerClientsScreen({ route }: ScreenProps<"TrainerClients">): ReactNode {
  const { profileId } = route.params;
  const records = useRecords();
  const clients = listTrainerClients(records, profileId);
  return (
    <Screen title="Clients" subtitle={getProfileName(records, profileId)} hasOwnScrolling>
      <ScreenList
        data={clients}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardCell index={index} rowCount={clients.length}>
            <MemberRow member={item} />
          </CardCell>
        )}
        ItemSeparatorComponent={null}
        ListEmptyComponent={<NoteCard message="No clients yet." />}
      />
    </Screen>
  );
}
