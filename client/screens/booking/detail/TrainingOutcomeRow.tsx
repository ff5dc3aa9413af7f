import { type ReactNode, useState } from "react";

import { Card } from "@/components/base/Card";
import { TrainingOutcomeSheet } from "@/components/booking/TrainingOutcomeSheet";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { TRAINING_OUTCOME_STATUSES } from "@/lib/bookings/descriptions";
import type { BookingRecord } from "@/types/api.generated";

export function TrainingOutcomeRow({ booking }: { booking: BookingRecord }): ReactNode {
  const { trainingOutcome } = booking;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card padding="none">
      <ListRow
        leading={<IconTile icon="checkmark-done" tone="training" />}
        title="What the horse did"
        subtitle={
          trainingOutcome ? TRAINING_OUTCOME_STATUSES[trainingOutcome].label : "Not marked yet"
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <TrainingOutcomeSheet booking={booking} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
