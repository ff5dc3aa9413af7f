import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { listHorses } from "@/lib/core/selectors";
import { formatList } from "@/lib/core/text";
import { isClient } from "@/lib/permissions";

export function HorsesCard(): ReactNode {
  const navigation = useNavigation();
  const horseNames = listHorses(useRecords()).map(({ name }) => name);
  const viewer = useProfile();
  const summary = isClient(viewer) ? formatList(horseNames) : `${horseNames.length} at the barn`;
  return (
    <RowGroup>
      <ListRow
        title={isClient(viewer) ? "Your horses" : "Horses"}
        subtitle={horseNames.length > 0 ? summary : "None yet"}
        leading={<IconTile icon="heart-outline" tone="training" />}
        onPress={() => navigation.navigate("Horses")}
      />
    </RowGroup>
  );
}
