import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Card } from "@/components/base/Card";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import type { AgendaItem } from "@/lib/bookings/agenda";
import { summarizeItems } from "@/lib/bookings/descriptions";
import { joinDetails } from "@/lib/core/text";
import { summarizeEvent } from "@/lib/events/events";
import { dateFormatter } from "@/services/locale";
import type { BarnEventRecord } from "@/types/api.generated";

/** Both lists hold what is today and has not ended. */
interface BoardCardProps {
  remainingItems: AgendaItem[];
  events: BarnEventRecord[];
}

export function BoardCard({ remainingItems, events }: BoardCardProps): ReactNode {
  const navigation = useNavigation();
  const summary = summarizeItems(remainingItems);
  const details = joinDetails(
    summary && `${summary} left today`,
    ...events.map((event) => summarizeEvent(event, dateFormatter)),
  );
  return (
    <Card padding="none">
      <ListRow
        leading={<IconTile icon="grid-outline" />}
        title="Open the Board"
        subtitle={details || "Every ride and horse, day by day"}
        onPress={() => navigation.navigate("Board")}
      />
    </Card>
  );
}
