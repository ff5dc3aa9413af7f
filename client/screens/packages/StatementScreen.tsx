import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { Text } from "@/components/base/Text";
import { IconButton } from "@/components/buttons/IconButton";
import { MonthStepper } from "@/components/calendar/MonthStepper";
import { MonthTiles } from "@/components/credits/MonthTiles";
import { PendingBalance } from "@/components/credits/PendingBalance";
import { Screen } from "@/components/layout/Screen";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { NoteCard } from "@/components/messages/NoteCard";
import { ScheduleCard } from "@/components/schedule/ScheduleCard";
import { StatusBanners } from "@/components/status/StatusBanners";
import { useUpcomingDates } from "@/hooks/bookings/useBookingContext";
import { useLedgers, useMonthBookings } from "@/hooks/bookings/useLedgers";
import { useAction } from "@/hooks/useAction";
import { useBarnTime } from "@/hooks/useClock";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { getBookingTone } from "@/lib/bookings/descriptions";
import { getMonthRange } from "@/lib/bookings/history";
import { findById } from "@/lib/core/collections";
import { getMonthStart } from "@/lib/core/dates";
import { describeQueryError } from "@/lib/core/error-messages";
import { getProfileName } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { PrepaymentSection } from "@/screens/packages/PrepaymentSection";
import {
  buildStatement,
  renderStatement,
  type Statement,
  type StatementLine,
} from "@/screens/packages/statement";
import { formatDate } from "@/services/locale";
import type { ScreenProps } from "@/types/routes";

export function StatementScreen({ route }: ScreenProps<"Statement">): ReactNode {
  const { clientProfileId } = route.params;
  const { sharing } = useServices();
  const records = useRecords();
  const viewer = useProfile();
  const now = useBarnTime();
  const { endDate: lastDate } = useUpcomingDates();
  const [monthStart, setMonthStart] = useState(route.params.monthStart ?? getMonthStart(now.date));
  const month = getMonthRange(monthStart);
  const query = useLedgers([clientProfileId], month);
  const ledger = query.ledgers?.get(clientProfileId);
  const bookingQuery = useMonthBookings(clientProfileId, month);
  const bookings = bookingQuery.data;
  const client = findById(records.profiles, clientProfileId);
  const clientName = getProfileName(records, clientProfileId);
  const statement =
    client &&
    ledger &&
    bookings &&
    buildStatement({ records, viewer, now }, { client, month, ledger, bookings });
  const pdfExport = useAction((loadedStatement: Statement) =>
    sharing.sharePdf(
      `${clientName} ${monthStart.slice(0, 7)}.pdf`,
      renderStatement(loadedStatement, records.barn.name, now.date),
    ),
  );

  return (
    <Screen title="Statement" subtitle={clientName}>
      <StatusBanners />
      <MonthStepper
        monthStart={monthStart}
        lastDate={lastDate}
        onChange={setMonthStart}
        action={
          statement && (
            <IconButton
              icon="share-outline"
              label="Share as PDF"
              isDisabled={pdfExport.isPending}
              onPress={() => pdfExport.run(statement)}
            />
          )
        }
      />
      <ErrorBanner message={pdfExport.errorMessage} />
      <PendingBalance query={query} />
      <ErrorBanner
        message={describeQueryError(bookingQuery)}
        onRetry={() => void bookingQuery.refetch()}
      />
      {statement && (
        <>
          <MonthTiles
            monthStart={monthStart}
            totals={statement.totals}
            toBillCount={statement.toBillCount}
          />
          {statement.summary ? (
            <Text variant="label" color="secondaryText">
              {statement.summary}
            </Text>
          ) : null}
          {statement.lines.map((line) => (
            <LineCard key={line.booking.id} line={line} />
          ))}
          {statement.lines.length === 0 && (
            <NoteCard message={`Nothing booked in ${formatDate(monthStart, "month")}.`} />
          )}
        </>
      )}
      <PrepaymentSection clientProfileId={clientProfileId} />
    </Screen>
  );
}

function LineCard({ line }: { line: StatementLine }): ReactNode {
  const navigation = useNavigation();
  const records = useRecords();
  const { booking, explanation } = line;
  return (
    <ScheduleCard
      lead="date"
      date={booking.date}
      start={booking.start}
      tone={getBookingTone(records, booking)}
      title={line.title}
      subtitle={joinDetails(line.isUpcoming && "Upcoming", line.details)}
      status={line.status}
      footer={
        explanation ? (
          <Text variant="label" color="secondaryText" paddingHorizontal="l" paddingBottom="m">
            {explanation}
          </Text>
        ) : null
      }
      onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
    />
  );
}
