import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { HorseAvatar } from "@/components/images/HorseAvatar";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { NoteCard } from "@/components/messages/NoteCard";
import { useWritePermission } from "@/hooks/usePermissions";
import { useRecords } from "@/hooks/useProfileSession";
import type { Profile } from "@/lib/core/records";
import { getProfileName, listMemberHorses } from "@/lib/core/selectors";
import { canEditProfile, isClient } from "@/lib/permissions";
import type { HorseRecord } from "@/types/api.generated";

interface HorsesSectionProps {
  member: Profile;
}

/** The horses that a client owns, or that a trainer is assigned to. */
export function HorsesSection({ member }: HorsesSectionProps): ReactNode {
  const navigation = useNavigation();
  const records = useRecords();
  const canAdd = useWritePermission((actor) => canEditProfile(actor, member)) && isClient(member);
  const horses = listMemberHorses(records, member.id);
  const action = {
    label: "Add a horse",
    onPress: () => navigation.navigate("EditHorse", { ownerProfileId: member.id }),
  };

  function describeHorse({ ownerProfileId, assignedTrainerId }: HorseRecord): string {
    if (ownerProfileId !== member.id) return `Owned by ${getProfileName(records, ownerProfileId)}`;
    return assignedTrainerId ? `Trains with ${getProfileName(records, assignedTrainerId)}` : "";
  }

  if (!isClient(member) && horses.length === 0) return null;
  return (
    <Section title="Horses" action={canAdd ? action : undefined}>
      {horses.length > 0 ? (
        <RowGroup>
          {horses.map((horse) => (
            <ListRow
              key={horse.id}
              title={horse.name}
              subtitle={describeHorse(horse)}
              leading={<HorseAvatar horse={horse} size={44} />}
              onPress={() => navigation.navigate("HorseDetail", { horseId: horse.id })}
            />
          ))}
        </RowGroup>
      ) : (
        <NoteCard message="No horses yet." />
      )}
    </Section>
  );
}
