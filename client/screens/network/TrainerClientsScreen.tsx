import type { ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScreenList } from "@/components/layout/ScreenList";
import { NoteCard } from "@/components/NoteCard";
import { useRecords } from "@/hooks/useProfileSession";
import { listTrainerClients } from "@/lib/members/trainers";
import { getProfileName } from "@/lib/selectors";
import type { ScreenProps } from "@/navigation/stack";
import { MemberCell } from "@/screens/network/MemberCell";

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
