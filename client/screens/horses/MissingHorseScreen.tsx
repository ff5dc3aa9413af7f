import type { ReactNode } from "react";

import { StallScene } from "@/components/illustrations/StallScene";
import { UnavailableScreen } from "@/components/layout/UnavailableScreen";

export function MissingHorseScreen(): ReactNode {
  return (
    <UnavailableScreen
      screenTitle="Horse"
      illustration={<StallScene />}
      title="No longer here"
      message="This horse was deleted or has a new owner. Past bookings keep its name in History."
    />
  );
}
