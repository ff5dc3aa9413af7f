import type { ReactNode } from "react";

import { Banner } from "@/components/messages/Banner";
import { useRecords } from "@/hooks/useProfileSession";
import { describeLevelWarning } from "@/lib/bookings/level-descriptions";
import type { Rider } from "@/lib/group-classes/roster";

interface LevelWarningProps {
  rider: Rider;
  classMinLevelId?: string | null;
}

/** Warns staff of a rider who is below the level of their class or horse. */
export function LevelWarning({ rider, classMinLevelId }: LevelWarningProps): ReactNode {
  const message = describeLevelWarning(useRecords(), rider, classMinLevelId);
  return message && <Banner tone="warning" icon="alert-circle-outline" message={message} />;
}
