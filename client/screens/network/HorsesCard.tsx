import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { formatList } from "@/lib/format/text";
import { listHorses } from "@/lib/selectors";

export function HorsesCard(): ReactNode {
  const navigation = useNavigation();
  const horseNames = listHorses(useRecords()).map(({ name }) => name);
  const isClient = useProfile().role === "client";
  const summary = isClient ? formatList(horseNames) : `${horseNames.length} at the barn`;
  return (
    <RowGroup>
      <ListRow
        title={isClient ? "Your horses" : "Horses"}
        subtitle={horseNames.length > 0 ? summary : "None yet"}
        leading={<IconTile icon="heart-outline" tone="training" />}
        onPress={() => navigation.navigate("Horses")}
      />
    </RowGroup>
  );
}
