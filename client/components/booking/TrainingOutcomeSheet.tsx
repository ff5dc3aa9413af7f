import { type ReactNode, useState } from "react";

import { FormTextField } from "@/components/forms/FormTextField";
import { SubmitFooter } from "@/components/forms/SubmitFooter";
import { Tile, TileGrid } from "@/components/forms/TileGrid";
import { Sheet } from "@/components/layout/Sheet";
import { IconNote } from "@/components/messages/IconNote";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { useEditBase } from "@/hooks/forms/useEditBase";
import { useTextSheetForm } from "@/hooks/forms/useTextSheetForm";
import { useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { TRAINING_OUTCOME_STATUSES } from "@/lib/bookings/descriptions";
import { isUsingPackages } from "@/lib/credits/balances";
import { buildEditDrafts } from "@/lib/sync/optimistic/field-edits";
import type { BookingRecord } from "@/types/api.generated";

const OUTCOMES = ["ridden", "lunged", "groundwork", "skipped"] as const;

interface TrainingOutcomeSheetProps {
  booking: BookingRecord;
  onClose: () => void;
}

/** Records what a horse did. The line for its owner is the booking's `trainerNote`. */
export function TrainingOutcomeSheet({ booking, onClose }: TrainingOutcomeSheetProps): ReactNode {
  const bookingId = booking.id;
  const session = useProfileSession();
  const records = useRecords();
  const base = useEditBase(booking);
  const [trainingOutcome, setTrainingOutcome] = useState(booking.trainingOutcome ?? "ridden");
  const { control, submission, requestClose } = useTextSheetForm({
    limits: FIELD_LIMITS.UpdateBookingNotePayload.trainerNote,
    initialText: booking.trainerNote,
    saveText: (trainerNote) =>
      session.enqueueMutations(
        ...buildEditDrafts(base, {
          type: "setTrainingOutcome",
          payload: { bookingId, trainingOutcome },
        }),
        ...buildEditDrafts(base, {
          type: "updateBookingNote",
          payload: { bookingId, trainerNote },
        }),
      ),
    onClose,
  });
  return (
    <Sheet
      title={booking.horseName ?? "Training day"}
      footer={
        <SubmitFooter label={`Save as ${trainingOutcome}`} control={control} submit={submission} />
      }
      onClose={requestClose}
    >
      {booking.note !== "" && <IconNote icon="document-text-outline" text={booking.note} />}
      <TileGrid role="radiogroup" label="What the horse did" columnCount={2}>
        {OUTCOMES.map((outcome) => (
          <Tile
            key={outcome}
            role="radio"
            label={TRAINING_OUTCOME_STATUSES[outcome].label}
            isSelected={outcome === trainingOutcome}
            onPress={() => setTrainingOutcome(outcome)}
          />
        ))}
      </TileGrid>
      {trainingOutcome === "skipped" && isUsingPackages(records) && (
        <IconNote icon="ticket-outline" text="A skipped day uses no credit and isn’t billed." />
      )}
      <FormTextField
        control={control}
        name="text"
        label="A line for the owner"
        hint="Optional. The horse’s owner can read it."
        multiline
      />
    </Sheet>
  );
}
