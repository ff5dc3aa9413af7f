import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { WhiteboardScene } from "@/components/illustrations/WhiteboardScene";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { useBottomInset } from "@/hooks/layout/useBottomInset";
import { useRefreshControl } from "@/hooks/layout/useRefreshControl";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { useWritePermission } from "@/hooks/usePermissions";
import { canManageBarn } from "@/lib/permissions";
import type { BoardGrouping } from "@/screens/home/board/model/columns";
import type { StackRoute } from "@/types/routes";

const SETUP_ROUTES: Record<BoardGrouping, StackRoute> = {
  trainer: { name: "Tabs", params: { screen: "Network" } },
  venue: { name: "Venues", params: undefined },
  horse: { name: "Horses", params: undefined },
};

export function EmptyBoard({ grouping }: { grouping: BoardGrouping }): ReactNode {
  const openRoute = useOpenRoute();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl();
  const noun = grouping === "horse" ? "lesson horse" : grouping;
  const canAdd = useWritePermission((viewer) => canManageBarn(viewer) || grouping === "horse");
  const action = { label: `Add a ${noun}`, onPress: () => openRoute(SETUP_ROUTES[grouping]) };
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
    >
      <IllustratedMessage
        illustration={<WhiteboardScene />}
        title={`No ${noun}s yet`}
        message={`Each ${noun} that the barn adds appears here.`}
        action={canAdd ? action : undefined}
      />
    </ScrollView>
  );
}
