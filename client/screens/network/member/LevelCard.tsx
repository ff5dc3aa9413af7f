import type { ReactNode } from "react";

import { Card } from "@/components/base/Card";
import { IconTile } from "@/components/images/IconTile";
import { RiderLevelPicker } from "@/components/levels/RiderLevelPicker";
import { ListRow } from "@/components/lists/ListRow";
import { useRecords } from "@/hooks/useProfileSession";
import { isUsingLevels } from "@/lib/booking-rules/levels";
import type { Profile } from "@/lib/core/records";

export function LevelCard({ client }: { client: Profile }): ReactNode {
  if (!isUsingLevels(useRecords())) return null;
  return (
    <RiderLevelPicker
      client={client}
      renderTrigger={(level, openPicker) => (
        <Card padding="none">
          <ListRow
            title={level?.name ?? "No level yet"}
            subtitle="Level · Hidden from other clients"
            leading={<IconTile icon="podium-outline" tone={level ? "primary" : "neutral"} />}
            onPress={openPicker}
          />
        </Card>
      )}
    />
  );
}
