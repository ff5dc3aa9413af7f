import type { ReactNode } from "react";

import { TabScreen } from "@/components/layout/TabScreen";
import { useBarnTime } from "@/hooks/useClock";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { ROLE_NAMES } from "@/lib/core/labels";
import { getFirstName, joinDetails } from "@/lib/core/text";
import { isBarnProfile, isClient } from "@/lib/permissions";
import { ClientHome } from "@/screens/home/client/ClientHome";
import { StaffHome } from "@/screens/home/staff/StaffHome";
import { formatDate } from "@/services/locale";

export function HomeScreen(): ReactNode {
  const viewer = useProfile();
  const { barn } = useRecords();
  const now = useBarnTime();
  const header = isBarnProfile(viewer)
    ? { title: barn.name, subtitle: joinDetails(ROLE_NAMES.barn, formatDate(now.date, "short")) }
    : {
        title: `Hi, ${getFirstName(viewer.displayName)}`,
        subtitle: joinDetails(barn.name, ROLE_NAMES[viewer.role]),
      };
  return (
    <TabScreen {...header} hasOwnScrolling>
      {isClient(viewer) ? <ClientHome /> : <StaffHome />}
    </TabScreen>
  );
}
