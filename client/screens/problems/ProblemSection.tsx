import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { Section } from "@/components/lists/Section";
import { usePagedItems } from "@/components/lists/usePagedItems";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useKeepProblems } from "@/hooks/bookings/useScheduleProblems";
import { useBarnTime } from "@/hooks/useClock";
import { useCanWrite } from "@/hooks/usePermissions";
import { insertDateHeadings } from "@/lib/bookings/agenda";
import { buildDayChangeParams } from "@/lib/bookings/day-change";
import type { ProblemGroup } from "@/lib/bookings/problem-descriptions";
import { listLessonsWithHorseProblem } from "@/lib/horses/missing-horses";
import { ProblemCard } from "@/screens/problems/ProblemCard";
import { formatRelativeDate } from "@/services/locale";

/** Few at first, so that a cause with many problems does not hide the next one. */
const INITIAL_COUNT = 3;
const PAGE_SIZE = 20;

export function ProblemSection({ description, problems }: ProblemGroup): ReactNode {
  const navigation = useNavigation();
  const now = useBarnTime();
  const hasWriteAccess = useCanWrite();
  const keep = useKeepProblems();
  const { visibleItems, showMoreButton } = usePagedItems(problems, PAGE_SIZE, INITIAL_COUNT);
  const dayChangeParams = buildDayChangeParams(problems);
  const horseId = listLessonsWithHorseProblem(problems)[0]?.horseId;
  const keepAllAction = { label: `Keep all ${problems.length}`, onPress: () => keep.run(problems) };
  return (
    <Section
      title={description}
      action={hasWriteAccess && problems.length > 1 ? keepAllAction : undefined}
    >
      <ErrorBanner message={keep.errorMessage} />
      {hasWriteAccess && dayChangeParams && (
        <Button
          label="Change the day"
          variant="tinted"
          icon="swap-horizontal-outline"
          onPress={() => navigation.navigate("ChangeDay", dayChangeParams)}
        />
      )}
      {hasWriteAccess && horseId && (
        <Button
          label="Suggest horses"
          variant="tinted"
          icon="sparkles-outline"
          onPress={() => navigation.navigate("SuggestHorses", { horseId })}
        />
      )}
      {insertDateHeadings(visibleItems, ({ item }) => item.date).map((row) =>
        "item" in row ? (
          <ProblemCard key={row.item.id} problem={row} onKeep={() => keep.run([row])} />
        ) : (
          <Text key={row.id} role="heading" variant="label" color="secondaryText">
            {formatRelativeDate(row.date, now.date)}
          </Text>
        ),
      )}
      {showMoreButton}
    </Section>
  );
}
