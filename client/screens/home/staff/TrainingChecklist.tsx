import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { TrainingOutcomeSheet } from "@/components/booking/TrainingOutcomeSheet";
import { IconButton } from "@/components/buttons/IconButton";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { ProblemMark } from "@/components/schedule/ProblemMark";
import { SIZES } from "@/constants/theme";
import { useProblemDescriptions } from "@/hooks/bookings/useScheduleProblems";
import { useAction } from "@/hooks/useAction";
import { useCanWrite } from "@/hooks/usePermissions";
import { useIsUnsent, useProfileSession } from "@/hooks/useProfileSession";
import { TRAINING_OUTCOME_STATUSES, UNSENT_STATUS } from "@/lib/bookings/descriptions";
import { sortByName } from "@/lib/core/collections";
import { joinDetails } from "@/lib/core/text";
import type { BookingRecord } from "@/types/api.generated";

function getHorseName({ horseName }: BookingRecord): string {
  return horseName ?? "Horse";
}

/** A trainer's training days of today. */
export function TrainingChecklist({ bookings }: { bookings: BookingRecord[] }): ReactNode {
  const doneCount = bookings.filter(({ trainingOutcome }) => trainingOutcome !== null).length;
  return (
    <Section
      title="Horses to ride"
      detail={doneCount > 0 ? `${doneCount} of ${bookings.length} done` : undefined}
    >
      <RowGroup>
        {sortByName(bookings, getHorseName).map((booking) => (
          <ChecklistRow key={booking.id} booking={booking} />
        ))}
      </RowGroup>
    </Section>
  );
}

function ChecklistRow({ booking }: { booking: BookingRecord }): ReactNode {
  const { id: bookingId, trainingOutcome } = booking;
  const navigation = useNavigation();
  const session = useProfileSession();
  const hasWriteAccess = useCanWrite();
  const problemDescriptions = useProblemDescriptions(booking);
  const isUnsent = useIsUnsent(bookingId);
  const [isEditing, setIsEditing] = useState(false);
  const toggle = useAction(() =>
    session.enqueueMutations({
      type: "setTrainingOutcome",
      payload: { bookingId, trainingOutcome: trainingOutcome ? null : "ridden" },
    }),
  );
  const horseName = getHorseName(booking);
  const subtitle = joinDetails(
    trainingOutcome ? TRAINING_OUTCOME_STATUSES[trainingOutcome].label : booking.note,
    isUnsent && UNSENT_STATUS.label,
    booking.trainerNote,
  );
  return (
    <>
      <Box flexDirection="row" alignItems="center">
        <Touchable
          role="checkbox"
          aria-label={horseName}
          aria-checked={trainingOutcome !== null}
          disabled={!hasWriteAccess}
          onPress={() => toggle.run()}
          padding="m"
        >
          <OutcomeIcon trainingOutcome={trainingOutcome} />
        </Touchable>
        <Touchable
          disabled={!hasWriteAccess}
          onPress={() => setIsEditing(true)}
          flex={1}
          minHeight={SIZES.button}
          justifyContent="center"
          paddingVertical="s"
        >
          <Text variant="strong">{horseName}</Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
          {problemDescriptions.map((description) => (
            <ProblemMark key={description} description={description} />
          ))}
        </Touchable>
        <IconButton
          icon="information-circle-outline"
          label={`Details of ${horseName} in training`}
          color="secondaryText"
          onPress={() => navigation.navigate("BookingDetail", { bookingId })}
        />
      </Box>
      <ErrorBanner message={toggle.errorMessage} />
      {isEditing && <TrainingOutcomeSheet booking={booking} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function OutcomeIcon({ trainingOutcome }: Pick<BookingRecord, "trainingOutcome">): ReactNode {
  if (trainingOutcome === null)
    return <Icon name="ellipse-outline" color="secondaryText" size={28} />;
  if (trainingOutcome === "skipped") return <Icon name="remove-circle" color="neutral" size={28} />;
  return <Icon name="checkmark-circle" color="primary" size={28} />;
}
