import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useColors } from "@/hooks/layout/useColors";
import { useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";

/** Returns a scroll view's `refreshControl`, which syncs the profile. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const session = useProfileSession();
  const colors = useColors();
  const refresh = useAction(() => session.requestSync());
  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={refresh.run}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
