import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Button } from "@/components/buttons/Button";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { useWritePermission } from "@/hooks/usePermissions";
import { useProfile } from "@/hooks/useProfileSession";
import { canScheduleLessons, isClient } from "@/lib/permissions";
import type { StackRoute } from "@/types/routes";

export function HomeShortcuts(): ReactNode {
  const viewer = useProfile();
  const canSchedule = useWritePermission(canScheduleLessons);
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="m">
      <Shortcut
        label={isClient(viewer) ? "My horses" : "Horses"}
        route={{ name: "Horses", params: undefined }}
      />
      {isClient(viewer) && (
        <Shortcut label="Venue board" route={{ name: "VenueBoard", params: {} }} />
      )}
      {canSchedule && (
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
