import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Touchable } from "@/components/base/Touchable";
import { Banner } from "@/components/messages/Banner";
import { useRecords } from "@/hooks/useProfileSession";
import { formatShortList, joinDetails } from "@/lib/core/text";
import { listEventHorseNames, summarizeEvent } from "@/lib/events/events";
import { dateFormatter } from "@/services/locale";
import type { BarnEventRecord } from "@/types/api.generated";

export function EventBanner({ event }: { event: BarnEventRecord }): ReactNode {
  const navigation = useNavigation();
  const horseNames = listEventHorseNames(useRecords(), event);
  const message = joinDetails(summarizeEvent(event, dateFormatter), formatShortList(horseNames));
  return (
    <Touchable
      hitSlop={2}
      onPress={() => navigation.navigate("EventDetail", { barnEventId: event.id })}
    >
      <Banner tone="offSite" icon="pin-outline" message={message} />
    </Touchable>
  );
}
