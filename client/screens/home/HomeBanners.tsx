import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Banner } from "@/components/messages/Banner";
import { StatusBanners } from "@/components/status/StatusBanners";
import { TimeZoneNote } from "@/components/status/TimeZoneNote";
import { useAccess } from "@/hooks/useClock";
import { formatCount } from "@/lib/core/text";

export function HomeBanners(): ReactNode {
  const navigation = useNavigation();
  const access = useAccess();
  return (
    <>
      <StatusBanners />
      {access.status === "trial" && (
        <Banner
          tone="warning"
          icon="hourglass-outline"
          message={`${formatCount(access.daysLeft, "day")} left in your free month`}
          action={{ label: "Subscribe", onPress: () => navigation.navigate("Subscription") }}
        />
      )}
      <TimeZoneNote />
    </>
  );
}
