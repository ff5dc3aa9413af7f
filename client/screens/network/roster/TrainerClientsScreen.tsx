import type { ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScreenList } from "@/components/layout/ScreenList";
import { NoteCard } from "@/components/messages/NoteCard";
import { useRecords } from "@/hooks/useProfileSession";
import { getProfileName } from "@/lib/core/selectors";
import { listTrainerClients } from "@/lib/memberships/roster";
import { MemberCell } from "@/screens/network/roster/MemberCell";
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
          <MemberCell member={item} index={index} memberCount={clients.length} />
        )}
        ItemSeparatorComponent={null}
        ListEmptyComponent={<NoteCard message="No clients yet." />}
      />
    </Screen>
  );
}
