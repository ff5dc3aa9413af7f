import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { useCanWrite } from "@/hooks/usePermissions";
import { describePatternDays } from "@/lib/bookings/series/series-descriptions";
import { getLastPatternDate } from "@/lib/bookings/series/series-pattern";
import { joinDetails } from "@/lib/core/text";
import { dateFormatter, formatDate } from "@/services/locale";
import type { SeriesRecord } from "@/types/api.generated";

/** The pattern of a series that has not ended. */
export function SeriesRow({ series }: { series: SeriesRecord }): ReactNode {
  const navigation = useNavigation();
  const isOpenEnded = series.state === "openEnded";
  const canExtend = useCanWrite() && !isOpenEnded;
  const openExtension = (): void => navigation.navigate("ExtendSeries", { seriesId: series.id });
  return (
    <ListRow
      leading={<IconTile icon="repeat" tone="neutral" />}
      title={`Every ${describePatternDays(series, dateFormatter)}`}
      subtitle={joinDetails(
        isOpenEnded ? "No end date" : `Until ${formatDate(getLastPatternDate(series), "monthDay")}`,
        canExtend && "Add more weeks",
      )}
      onPress={canExtend ? openExtension : undefined}
    />
  );
}
