import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Button } from "@/components/buttons/Button";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { useProfile } from "@/hooks/useProfileSession";
import { useCanScheduleLessons } from "@/screens/home/useCanScheduleLessons";
import type { StackRoute } from "@/types/routes";

export function HomeShortcuts(): ReactNode {
  const isClient = useProfile().role === "client";
  const canScheduleLessons = useCanScheduleLessons();
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="m">
      <Shortcut
        label={isClient ? "My horses" : "Horses"}
        route={{ name: "Horses", params: undefined }}
      />
      {isClient && <Shortcut label="Venue board" route={{ name: "VenueBoard", params: {} }} />}
      {canScheduleLessons && (
        <Shortcut label="New class" route={{ name: "CreateGroupClass", params: {} }} />
      )}
    </Box>
  );
}

function Shortcut({ label, route }: { label: string; route: StackRoute }): ReactNode {
  const openRoute = useOpenRoute();
  return (
    <Box flexGrow={1} minWidth="47%">
      <Button variant="tinted" label={label} onPress={() => openRoute(route)} />
    </Box>
  );
}
