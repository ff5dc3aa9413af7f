import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { NoteCard } from "@/components/messages/NoteCard";
import { useRecords } from "@/hooks/useProfileSession";
import type { Profile } from "@/lib/core/records";
import { listTrainerClients } from "@/lib/memberships/roster";
import { MemberRow } from "@/screens/network/MemberRow";

const PREVIEW_CLIENT_COUNT = 4;

interface ClientsSectionProps {
  trainer: Profile;
}

export function ClientsSection({ trainer }: ClientsSectionProps): ReactNode {
  const navigation = useNavigation();
  const clients = listTrainerClients(useRecords(), trainer.id);
  const action = {
    label: "All clients",
    onPress: () => navigation.navigate("TrainerClients", { profileId: trainer.id }),
  };
  return (
    <Section
      title={`Clients · ${clients.length}`}
      action={clients.length > PREVIEW_CLIENT_COUNT ? action : undefined}
    >
      {clients.length > 0 ? (
        <RowGroup>
          {clients.slice(0, PREVIEW_CLIENT_COUNT).map((client) => (
            <MemberRow key={client.id} member={client} />
          ))}
        </RowGroup>
      ) : (
        <NoteCard message="No clients yet. The barn assigns each client a trainer." />
      )}
    </Section>
  );
}
