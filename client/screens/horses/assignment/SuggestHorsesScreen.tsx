import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { Button } from "@/components/buttons/Button";
import { SegmentedControl } from "@/components/buttons/SegmentedControl";
import { RosetteScene } from "@/components/illustrations/RosetteScene";
import { Screen } from "@/components/layout/Screen";
import { ScreenList } from "@/components/layout/ScreenList";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { StatusBanners } from "@/components/status/StatusBanners";
import { useBookingContext } from "@/hooks/bookings/useBookingContext";
import { useScheduleProblems } from "@/hooks/bookings/useScheduleProblems";
import { useDiscardGuard } from "@/hooks/forms/useDiscardGuard";
import { useAction } from "@/hooks/useAction";
import { useBarnTime } from "@/hooks/useClock";
import { useCanWrite } from "@/hooks/usePermissions";
import { useProfile, useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { findById } from "@/lib/core/collections";
import { type DateRange, getWeekStart, shiftDate } from "@/lib/core/dates";
import { formatCount, joinDetails } from "@/lib/core/text";
import { listLessonsToAssign, listLessonsToSwap } from "@/lib/horses/missing-horses";
import { useHorseSuggestions } from "@/screens/horses/assignment/useHorseSuggestions";
import { FIRST_WEEKDAY, formatDate, formatDateRange } from "@/services/locale";
import type { BookingRecord } from "@/types/api.generated";
import type { ScreenProps, SuggestionPeriod } from "@/types/routes";

/** Returns the week of `date`; the current week is the seven days from `today`. */
function getWeekRange(date: string, today: string): DateRange {
  const weekStart = getWeekStart(date, FIRST_WEEKDAY);
  const startDate = weekStart < today ? today : weekStart;
  return { startDate, endDate: shiftDate(startDate, 6) };
}

export function SuggestHorsesScreen({
  route: { params },
}: ScreenProps<"SuggestHorses">): ReactNode {
  return "horseId" in params ? (
    <HorseReplacements {...params} />
  ) : (
    <PeriodSuggestions {...params} />
  );
}

function HorseReplacements({ horseId }: { horseId: string }): ReactNode {
  const horseName = findById(useRecords().horses, horseId)?.name;
  const lessons = listLessonsToSwap(useScheduleProblems(), useProfile(), horseId);
  return (
    <SuggestionScreen
      lessons={lessons}
      scopeText={horseName && `Instead of ${horseName}`}
      emptyMessage="None of this horse’s rides needs another horse."
    />
  );
}

function PeriodSuggestions({ date, period: initialPeriod }: SuggestionPeriod): ReactNode {
  const context = { records: useRecords(), viewer: useProfile(), now: useBarnTime() };
  const problems = useScheduleProblems();
  const [period, setPeriod] = useState(initialPeriod);
  const today = context.now.date;
  const range = period === "day" ? { startDate: date, endDate: date } : getWeekRange(date, today);
  const options = [
    { value: "day", label: date === today ? "Today" : formatDate(date, "longWeekday") },
    { value: "week", label: "Whole week" },
  ] as const;
  return (
    <SuggestionScreen
      lessons={listLessonsToAssign(context, problems, range)}
      scopeText={formatDateRange(range.startDate, range.endDate)}
      periodControl={<SegmentedControl options={options} value={period} onChange={setPeriod} />}
      emptyMessage={`No rider still needs one that ${period}.`}
    />
  );
}

interface SuggestionScreenProps {
  lessons: BookingRecord[];
  scopeText: string | undefined;
  periodControl?: ReactNode;
  emptyMessage: string;
}

function SuggestionScreen({
  lessons,
  scopeText,
  periodControl,
  emptyMessage,
}: SuggestionScreenProps): ReactNode {
  const navigation = useNavigation();
  const session = useProfileSession();
  const context = useBookingContext();
  const hasWriteAccess = useCanWrite();
  const { groups, renderGroup, seriesControl, drafts, hasEdits } = useHorseSuggestions(
    lessons,
    context,
  );
  const leaveScreen = useDiscardGuard(hasEdits);
  const assignment = useAction(async () => {
    await session.enqueueMutations(...drafts);
    leaveScreen();
  });

  const footer = lessons.length > 0 && hasWriteAccess && (
    <>
      <ErrorBanner message={assignment.errorMessage} />
      <Button
        label={
          drafts.length > 0 ? `Assign ${formatCount(drafts.length, "horse")}` : "No horse to assign"
        }
        isDisabled={drafts.length === 0}
        isPending={assignment.isPending}
        onPress={assignment.run}
      />
    </>
  );
  return (
    <Screen
      title="Suggested horses"
      subtitle={joinDetails(scopeText, lessons.length > 0 && formatCount(lessons.length, "ride"))}
      footer={footer}
      hasOwnScrolling
    >
      <ScreenList
        data={groups}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Box gap="m" paddingBottom={groups.length > 0 ? "xs" : "xl"}>
            <StatusBanners />
            {periodControl}
            {seriesControl}
          </Box>
        }
        ListEmptyComponent={
          <IllustratedMessage
            illustration={<RosetteScene />}
            title="Everyone has a horse"
            message={emptyMessage}
            action={{ label: "Done", onPress: navigation.goBack }}
          />
        }
        renderItem={({ item }) => renderGroup(item)}
      />
    </Screen>
  );
}
