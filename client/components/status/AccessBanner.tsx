import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Banner } from "@/components/messages/Banner";
import { useAccess } from "@/hooks/useClock";
import { useProfile } from "@/hooks/useProfileSession";
import { canManageBarn } from "@/lib/permissions";

const MESSAGES = {
  barn_expired: "Barn paused. You can look back, but nothing can be booked or changed.",
  member_expired: "Your profile is read-only. Renew to book or change anything.",
};

/** Says why nothing can be changed, if the profile's or the barn's access has ended. */
export function AccessBanner(): ReactNode {
  const navigation = useNavigation();
  const { status } = useAccess();
  const viewer = useProfile();
  if (status !== "barn_expired" && status !== "member_expired") return null;
  const canRenew = status === "member_expired" || canManageBarn(viewer);
  return (
    <Banner
      tone="danger"
      icon={status === "barn_expired" ? "pause-circle-outline" : "lock-closed-outline"}
      message={MESSAGES[status]}
      action={
        canRenew
          ? { label: "Renew", onPress: () => navigation.navigate("Subscription") }
          : undefined
      }
    />
  );
}
