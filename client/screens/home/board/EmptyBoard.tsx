import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { IllustratedMessage } from "@/components/IllustratedMessage";
import { WhiteboardScene } from "@/components/illustrations/WhiteboardScene";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { useProfile } from "@/hooks/useProfileSession";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import type { BoardGrouping } from "@/lib/board/columns";
import type { StackRoute } from "@/navigation/stack";

const SETUP_ROUTES: Record<BoardGrouping, StackRoute> = {
  trainer: { name: "Tabs", params: { screen: "Network" } },
  venue: { name: "Venues", params: undefined },
  horse: { name: "Horses", params: undefined },
};

export function EmptyBoard({ grouping }: { grouping: BoardGrouping }): ReactNode {
  const openRoute = useOpenRoute();
  const { role } = useProfile();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl();
  const noun = grouping === "horse" ? "lesson horse" : grouping;
  const canAdd = role === "barn" || grouping === "horse";
  const action = { label: `Add a ${noun}`, onPress: () => openRoute(SETUP_ROUTES[grouping]) };
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
    >
      <IllustratedMessage
        illustration={<WhiteboardScene />}
        title={`No ${noun}s yet`}
        message={`Each ${noun} that the barn adds gets a column here.`}
        action={canAdd ? action : undefined}
      />
    </ScrollView>
  );
}
