import type { ReactNode } from "react";

import { TabScreen } from "@/components/layout/TabScreen";
import { useBarnTime } from "@/hooks/useClock";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { ROLE_NAMES } from "@/lib/core/labels";
import { getFirstName, joinDetails } from "@/lib/core/text";
import { ClientHome } from "@/screens/home/client/ClientHome";
import { StaffHome } from "@/screens/home/staff/StaffHome";
import { formatDate } from "@/services/locale";

export function HomeScreen(): ReactNode {
  const { role, displayName } = useProfile();
  const { barn } = useRecords();
  const now = useBarnTime();
  const header =
    role === "barn"
      ? { title: barn.name, subtitle: joinDetails(ROLE_NAMES.barn, formatDate(now.date, "short")) }
      : {
          title: `Hi, ${getFirstName(displayName)}`,
          subtitle: joinDetails(barn.name, ROLE_NAMES[role]),
        };
  return (
    <TabScreen {...header} hasOwnScrolling>
      {role === "client" ? <ClientHome /> : <StaffHome />}
    </TabScreen>
  );
}
