import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { PlainTouchable } from "@/components/base/PlainTouchable";
import { Text } from "@/components/base/Text";
import { StatusChip } from "@/components/messages/StatusChip";
import { ProblemMark } from "@/components/schedule/ProblemMark";
import { LIGHT_THEME } from "@/constants/theme";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { findOutcomeStatus, UNSENT_STATUS } from "@/lib/bookings/descriptions";
import type { Profile } from "@/lib/core/records";
import { joinDetails } from "@/lib/core/text";
import { BoardText } from "@/screens/home/board/BoardText";
import type { BoardEntry, BoardRider } from "@/screens/home/board/model/entries";
import { RiderHorse } from "@/screens/home/board/rides/RiderHorse";
import type { HorseAssignment } from "@/screens/home/board/rides/useHorseAssignment";
import { formatTime, formatTimeParts } from "@/services/locale";

const LINE_LAYOUT = { flexDirection: "row", alignItems: "center", gap: "s" } as const;
const MIN_LINE_HEIGHT = 57;
const MIN_SEAT_HEIGHT = 38;

export function getMinRowHeight({ kind, details }: BoardEntry): number {
  const seatCount = kind === "class" ? (details?.riders.length ?? 0) : 0;
  return MIN_LINE_HEIGHT + seatCount * MIN_SEAT_HEIGHT;
}

interface SharedProps {
  unsentIds: ReadonlySet<string>;
  startTimeWidth: number;
  /** Undefined if the viewer cannot change the riders' horses. */
  horseAssignment: HorseAssignment | undefined;
}

interface RideRowProps extends SharedProps {
  entry: BoardEntry;
  viewer: Profile;
  hasDivider: boolean;
}

/**
 * A lesson, a class with its riders, a training day, or a colleague's busy time. It must have no
 * state, because another day's entry takes over its views.
 */
export function RideRow({ entry, viewer, hasDivider, ...sharedProps }: RideRowProps): ReactNode {
  const { kind, details, trainerName } = entry;
  const { unsentIds, startTimeWidth, horseAssignment } = sharedProps;
  const openRoute = useOpenRoute();
  const divider = { borderTopWidth: hasDivider ? 1 : 0, borderColor: "border" } as const;
  if (!details) {
    return (
      <Box
        {...divider}
        accessible
        minHeight={MIN_LINE_HEIGHT}
        paddingVertical="s"
        style={{ paddingLeft: startTimeWidth }}
      >
        <StartTime time={entry.start} isMuted />
        <Text color="secondaryText">Busy until {formatTime(entry.end)}</Text>
        <Text variant="secondary">{trainerName}</Text>
      </Box>
    );
  }

  const { activityName, locationName, riders, route } = details;
  const rider = kind === "class" ? undefined : riders[0];
  const isTraining = kind === "training";
  const title = (isTraining ? rider?.horseLabel : rider?.name) ?? activityName;
  const outcomeStatus = isTraining && rider && findOutcomeStatus(rider.booking);
  return (
    <>
      <Box {...LINE_LAYOUT} {...divider}>
        <PlainTouchable
          flex={1}
          minHeight={MIN_LINE_HEIGHT}
          paddingVertical="s"
          style={{ paddingLeft: isTraining ? 0 : startTimeWidth }}
          onPress={() => openRoute(route)}
        >
          {!isTraining && <StartTime time={entry.start} />}
          <Text variant="strong">{title}</Text>
          <Text variant="secondary">
            {joinDetails(
              unsentIds.has(entry.id) && UNSENT_STATUS.label,
              entry.trainerProfileId !== viewer.id && trainerName,
              isTraining ? rider && `${rider.name}’s horse` : locationName,
            )}
          </Text>
          {entry.problemDescriptions.map((description) => (
            <ProblemMark key={description} description={description} />
          ))}
        </PlainTouchable>
        {kind === "class" && (
          <StatusChip label={`${riders.length} of ${entry.riderCount}`} tone="class" />
        )}
        {rider && !isTraining && <RiderHorse rider={rider} assignment={horseAssignment} />}
        {outcomeStatus && <StatusChip {...outcomeStatus} />}
      </Box>
      {kind === "class" &&
        riders.map((seat) => <SeatLine key={seat.booking.id} rider={seat} {...sharedProps} />)}
    </>
  );
}

/** Lies in its parent's left padding. */
function StartTime({ time, isMuted = false }: { time: string; isMuted?: boolean }): ReactNode {
  const { digits, period } = formatTimeParts(time);
  return (
    <BoardText
      variant="strong"
      color={isMuted ? "secondaryText" : "text"}
      numberOfLines={2}
      position="absolute"
      left={0}
      top={LIGHT_THEME.spacing.s}
    >
      {period ? `${digits}\n` : digits}
      <Text variant="caption">{period}</Text>
    </BoardText>
  );
}

function SeatLine({
  rider,
  unsentIds,
  startTimeWidth,
  horseAssignment,
}: SharedProps & { rider: BoardRider }): ReactNode {
  return (
    <Box {...LINE_LAYOUT} minHeight={MIN_SEAT_HEIGHT} style={{ marginLeft: startTimeWidth }}>
      <Text flex={1} paddingVertical="s">
        {rider.name}
        {unsentIds.has(rider.booking.id) && (
          <Text variant="secondary"> · {UNSENT_STATUS.label}</Text>
        )}
      </Text>
      <RiderHorse rider={rider} assignment={horseAssignment} />
    </Box>
  );
}
