import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";

export function ImportRidersRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      title="Paste a list"
      subtitle="All your riders at once, from a spreadsheet"
      leading={<IconTile icon="clipboard-outline" />}
      onPress={() => navigation.navigate("ImportRiders")}
    />
  );
}
