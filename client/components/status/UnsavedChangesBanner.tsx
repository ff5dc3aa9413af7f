import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Banner } from "@/components/messages/Banner";
import { useProfileState } from "@/hooks/useProfileSession";
import { formatCount } from "@/lib/core/text";
import { countRefusedChanges } from "@/stores/profile-counts";

export function UnsavedChangesBanner(): ReactNode {
  const navigation = useNavigation();
  const changeCount = useProfileState(countRefusedChanges);
  if (changeCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      message={`${formatCount(changeCount, "change")} didn’t go through.`}
      action={{ label: "Review", onPress: () => navigation.navigate("UnsavedChanges") }}
    />
  );
}
