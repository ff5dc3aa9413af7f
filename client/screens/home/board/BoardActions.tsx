import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { LIGHT_THEME } from "@/constants/theme";
import { useCanWrite, useWritePermission } from "@/hooks/usePermissions";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { listLessonHorses } from "@/lib/core/selectors";
import { canManageBarn, canScheduleLessons } from "@/lib/permissions";
import { RouteMenu } from "@/screens/home/board/RouteMenu";

/** The menus that add to the Board's date, and that act on it as a whole. */
export function BoardActions({ date }: { date: string }): ReactNode {
  const viewer = useProfile();
  const hasWriteAccess = useCanWrite();
  const canSchedule = useWritePermission(canScheduleLessons);
  const hasLessonHorses = listLessonHorses(useRecords()).length > 0;
  const canBookTraining = hasWriteAccess && (canManageBarn(viewer) || viewer.offersTraining);
  return (
    // The last icon is narrow, so its touch target extends into the page's gutter.
    <Box flexDirection="row" style={{ marginRight: -LIGHT_THEME.spacing.m }}>
      <RouteMenu
        title="Add to this day"
        icon="add"
        backgroundColor="primaryTint"
        items={[
          canSchedule && {
            icon: "calendar-outline",
            title: "Book a lesson",
            route: { name: "Tabs", params: { screen: "Lesson", params: { date } } },
          },
          canSchedule && {
            icon: "people-outline",
            title: "New class",
            route: { name: "CreateGroupClass", params: { date } },
          },
          canBookTraining && {
            icon: "ribbon-outline",
            title: "Book a training day",
            route: { name: "Tabs", params: { screen: "Training", params: { date } } },
          },
          hasWriteAccess && {
            icon: "pin-outline",
            title: "Add an event",
            route: { name: "EditEvent", params: { date } },
          },
        ]}
      />
      <RouteMenu
        title="More"
        icon="ellipsis-vertical"
        color="secondaryText"
        items={[
          hasWriteAccess && {
            icon: "rainy-outline",
            title: "Change the day",
            route: { name: "ChangeDay", params: { date } },
          },
          hasWriteAccess &&
            hasLessonHorses && {
              icon: "sparkles-outline",
              title: "Suggest horses",
              route: { name: "SuggestHorses", params: { date, period: "week" } },
            },
          {
            icon: "list-outline",
            title: "All horses",
            route: { name: "Horses", params: undefined },
          },
        ]}
      />
    </Box>
  );
}
