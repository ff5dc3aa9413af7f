import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Banner } from "@/components/messages/Banner";
import { useAccess } from "@/hooks/useClock";
import { useProfile } from "@/hooks/useProfileSession";
import { ERROR_MESSAGES } from "@/lib/core/error-messages";
import { canManageBarn } from "@/lib/permissions";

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
      message={ERROR_MESSAGES[status]}
      action={
        canRenew
          ? { label: "Renew", onPress: () => navigation.navigate("Subscription") }
          : undefined
      }
    />
  );
}
