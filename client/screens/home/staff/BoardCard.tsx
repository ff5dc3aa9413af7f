import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Card } from "@/components/base/Card";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import type { AgendaItem } from "@/lib/bookings/agenda";
import { summarizeItems } from "@/lib/bookings/descriptions";

/** `remainingItems` are today's lessons and classes that have not ended. */
export function BoardCard({ remainingItems }: { remainingItems: AgendaItem[] }): ReactNode {
  const navigation = useNavigation();
  const summary = summarizeItems(remainingItems);
  return (
    <Card padding="none">
      <ListRow
        leading={<IconTile icon="grid-outline" />}
        title="Open the Board"
        subtitle={summary ? `${summary} left today` : "Every ride and horse, day by day"}
        onPress={() => navigation.navigate("Board")}
      />
    </Card>
  );
}
