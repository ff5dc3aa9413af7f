import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { PlainTouchable } from "@/components/base/PlainTouchable";
import { Text } from "@/components/base/Text";
import { StatusChip } from "@/components/messages/StatusChip";
import { ProblemMark } from "@/components/schedule/ProblemMark";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { useIsUnsent, useProfile } from "@/hooks/useProfileSession";
import { findOutcomeStatus, UNSENT_STATUS } from "@/lib/bookings/descriptions";
import { joinDetails } from "@/lib/core/text";
import { BoardText } from "@/screens/home/board/BoardText";
import type { BoardEntry, BoardRider } from "@/screens/home/board/model/entries";
import { RiderHorse } from "@/screens/home/board/rides/RiderHorse";
import { useBoardMetrics } from "@/screens/home/board/useBoardMetrics";
import { formatTime, formatTimeParts } from "@/services/locale";

const LINE_LAYOUT = {
  flexDirection: "row",
  alignItems: "center",
  gap: "s",
  paddingHorizontal: "l",
} as const;

/** A lesson, a class with its riders, a training day, or a colleague's busy time. */
export function RideRow({ entry }: { entry: BoardEntry }): ReactNode {
  const { kind, details, trainerName } = entry;
  const openRoute = useOpenRoute();
  const viewer = useProfile();
  const isUnsent = useIsUnsent(entry.id);
  if (!details) return <BusyRow entry={entry} />;

  const { activityName, locationName, riders, route } = details;
  const rider = kind === "class" ? undefined : riders[0];
  const isTraining = kind === "training";
  const title = (isTraining ? rider?.horseLabel : rider?.name) ?? activityName;
  const outcomeStatus = isTraining && rider && findOutcomeStatus(rider.booking);
  return (
    <>
      <Box {...LINE_LAYOUT}>
        <PlainTouchable
          flex={1}
          flexDirection="row"
          paddingVertical="s"
          onPress={() => openRoute(route)}
        >
          {!isTraining && <StartTime time={entry.start} />}
          <Box flex={1}>
            <Text variant="strong">{title}</Text>
            <Text variant="secondary">
              {joinDetails(
                isUnsent && UNSENT_STATUS.label,
                entry.trainerProfileId !== viewer.id && trainerName,
                isTraining ? rider && `${rider.name}’s horse` : locationName,
              )}
            </Text>
            {entry.problemDescriptions.map((description) => (
              <ProblemMark key={description} description={description} />
            ))}
          </Box>
        </PlainTouchable>
        {kind === "class" && (
          <StatusChip label={`${riders.length} of ${entry.riderCount}`} tone="class" />
        )}
        {rider && !isTraining && <RiderHorse key={entry.id} rider={rider} />}
        {outcomeStatus && <StatusChip {...outcomeStatus} />}
      </Box>
      {kind === "class" && riders.map((seat) => <SeatLine key={seat.booking.id} rider={seat} />)}
    </>
  );
}

function BusyRow({ entry }: { entry: BoardEntry }): ReactNode {
  return (
    <Box accessible flexDirection="row" paddingHorizontal="l" paddingVertical="s">
      <StartTime time={entry.start} isMuted />
      <Box flex={1}>
        <Text color="secondaryText">Busy until {formatTime(entry.end)}</Text>
        <Text variant="secondary">{entry.trainerName}</Text>
      </Box>
    </Box>
  );
}

function StartTime({ time, isMuted = false }: { time: string; isMuted?: boolean }): ReactNode {
  const { startTimeWidth } = useBoardMetrics();
  const { digits, period } = formatTimeParts(time);
  return (
    <Box width={startTimeWidth}>
      <BoardText variant="strong" color={isMuted ? "secondaryText" : "text"}>
        {digits}
      </BoardText>
      {period ? <BoardText>{period}</BoardText> : null}
    </Box>
  );
}

function SeatLine({ rider }: { rider: BoardRider }): ReactNode {
  const { startTimeWidth } = useBoardMetrics();
  const isUnsent = useIsUnsent(rider.booking.id);
  return (
    <Box {...LINE_LAYOUT} style={{ marginLeft: startTimeWidth }}>
      <Text flex={1} paddingVertical="s">
        {rider.name}
        {isUnsent && <Text variant="secondary"> · {UNSENT_STATUS.label}</Text>}
      </Text>
      <RiderHorse rider={rider} />
    </Box>
  );
}
