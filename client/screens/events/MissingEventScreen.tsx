import type { ReactNode } from "react";

import { UnavailableScreen } from "@/components/layout/UnavailableScreen";

export function MissingEventScreen(): ReactNode {
  return (
    <UnavailableScreen
      screenTitle="Event"
      title="This event is gone"
      message="It has passed, or the barn took it off the schedule."
    />
  );
}
