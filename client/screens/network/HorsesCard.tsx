import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { formatCount } from "@/lib/format/text";

export function HorsesCard(): ReactNode {
  const navigation = useNavigation();
  const { horses } = useRecords();
  const { role } = useProfile();
  return (
    <RowGroup>
      <ListRow
        title={role === "client" ? "Your horses" : "Horses"}
        subtitle={horses.length > 0 ? formatCount(horses.length, "horse") : "None yet"}
        leading={<IconTile icon="heart-outline" tone="training" />}
        onPress={() => navigation.navigate("Horses")}
      />
    </RowGroup>
  );
}
