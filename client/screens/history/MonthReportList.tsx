import { useNavigation } from "@react-navigation/native";
import { sumBy } from "es-toolkit/math/sumBy";
import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { IconButton } from "@/components/buttons/IconButton";
import { MonthStepper } from "@/components/calendar/MonthStepper";
import { MonthTiles } from "@/components/credits/MonthTiles";
import { PendingBalance } from "@/components/credits/PendingBalance";
import { EmptyArenaScene } from "@/components/illustrations/EmptyArenaScene";
import { ScreenList } from "@/components/layout/ScreenList";
import { CardCell } from "@/components/lists/CardCell";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { StatusBanners } from "@/components/status/StatusBanners";
import { useLedgers } from "@/hooks/bookings/useLedgers";
import { useRefreshControl } from "@/hooks/layout/useRefreshControl";
import { useAction } from "@/hooks/useAction";
import { useBarnTime } from "@/hooks/useClock";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { getMonthRange } from "@/lib/bookings/history";
import { isUsingPackages } from "@/lib/credits/balances";
import { buildRiderCsv, buildTrainerCsv } from "@/lib/credits/month-csv";
import { buildMonthReport, type RiderTotals, type TrainerTotals } from "@/lib/credits/month-totals";
import { canManageBarn } from "@/lib/permissions";
import { MemberTotalsRow } from "@/screens/history/MemberTotalsRow";
import { formatDate } from "@/services/locale";

export type ReportGrouping = "rider" | "trainer";

interface MonthReportListProps {
  grouping: ReportGrouping;
  monthStart: string;
  viewControl: ReactNode;
  onChangeMonth: (monthStart: string) => void;
  onShowBookings: (memberId: string) => void;
}

/** A trainer's phone holds only their own bookings, so their report is their own totals. */
export function MonthReportList({
  grouping,
  monthStart,
  viewControl,
  onChangeMonth,
  onShowBookings,
}: MonthReportListProps): ReactNode {
  const navigation = useNavigation();
  const { sharing } = useServices();
  const records = useRecords();
  const viewer = useProfile();
  const now = useBarnTime();
  const refreshControl = useRefreshControl();
  const month = getMonthRange(monthStart);
  const query = useLedgers(records.profiles.map(({ id }) => id).sort(), month);
  const report = query.ledgers && buildMonthReport({ records, viewer, now }, query.ledgers, month);
  const { riders = [], trainers = [] } = report ?? {};
  const rows: (RiderTotals | TrainerTotals)[] = grouping === "rider" ? riders : trainers;
  const hasStatements = grouping === "rider" && canManageBarn(viewer);
  const toBillCount = sumBy(riders, ({ balance }) => balance?.toBillCount ?? 0);
  const taughtMinutes = sumBy(trainers, (trainer) => trainer.taughtMinutes);

  const csvExport = useAction(() => {
    const { fileName, content } =
      grouping === "rider"
        ? buildRiderCsv(riders, monthStart)
        : buildTrainerCsv(trainers, monthStart);
    return sharing.shareCsv(fileName, content);
  });

  function openRow(profileId: string): void {
    if (hasStatements) navigation.navigate("Statement", { clientProfileId: profileId, monthStart });
    else onShowBookings(profileId);
  }

  const header = (
    <Box gap="s" paddingBottom="s">
      <StatusBanners />
      {viewControl}
      <MonthStepper
        monthStart={monthStart}
        lastDate={now.date}
        onChange={onChangeMonth}
        action={
          <IconButton
            icon="share-outline"
            label="Export as a spreadsheet"
            isDisabled={rows.length === 0 || csvExport.isPending}
            onPress={csvExport.run}
          />
        }
      />
      <ErrorBanner message={csvExport.errorMessage} onRetry={csvExport.run} />
      <PendingBalance query={query} />
      {report && rows.length > 0 && (
        <MonthTiles
          monthStart={monthStart}
          totals={report.totals}
          toBillCount={hasStatements && isUsingPackages(records) ? toBillCount : undefined}
          taughtMinutes={hasStatements ? undefined : taughtMinutes}
        />
      )}
    </Box>
  );
  const emptyState = report && (
    <IllustratedMessage
      illustration={<EmptyArenaScene />}
      title={`Nothing in ${formatDate(monthStart, "month")}`}
      message="Lessons and training days are counted once they’re over."
    />
  );
  return (
    <ScreenList
      aria-label="The month’s totals"
      data={rows}
      keyExtractor={({ profileId }) => profileId}
      refreshControl={refreshControl}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => (
        <CardCell index={index} rowCount={rows.length}>
          <MemberTotalsRow totals={item} onPress={() => openRow(item.profileId)} />
        </CardCell>
      )}
    />
  );
}
