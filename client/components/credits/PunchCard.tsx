import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { Button } from "@/components/buttons/Button";
import { PendingBalance } from "@/components/credits/PendingBalance";
import { PunchMarks } from "@/components/credits/PunchMarks";
import { IconNote } from "@/components/messages/IconNote";
import { StatusChip } from "@/components/messages/StatusChip";
import { usePrepaidLedgers } from "@/hooks/bookings/useLedgers";
import { useBarnTime } from "@/hooks/useClock";
import { useOpenTab } from "@/hooks/useOpenRoute";
import { useWritePermission } from "@/hooks/usePermissions";
import { useRecords } from "@/hooks/useProfileSession";
import { formatCount, joinDetails } from "@/lib/core/text";
import {
  countRemaining,
  hasExpired,
  listCurrentMakeUps,
  listCurrentPackages,
  listClientPrepayments,
  listUnusedMakeUps,
} from "@/lib/credits/balances";
import { describeMakeUpTerms, getPrepaymentTitle, KIND_NOUNS } from "@/lib/credits/descriptions";
import type { Ledger, MakeUp, PackageCredit, Prepayment } from "@/lib/credits/ledger";
import { formatDate } from "@/services/locale";

const CHEVRON = <Icon name="chevron-forward" color="secondaryText" size={18} />;

/** A client's packages, tuition and make-ups, which opens their statement. Absent without any. */
export function PunchCard({ clientProfileId }: { clientProfileId: string }): ReactNode {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const prepayments = listClientPrepayments(useRecords(), clientProfileId);
  const today = useBarnTime().date;
  const canBook = useWritePermission(({ id }) => id === clientProfileId);
  const query = usePrepaidLedgers([clientProfileId], "history");
  const ledger = query.ledgers?.get(clientProfileId);
  if (prepayments.length === 0) return null;
  if (!ledger) return <PendingBalance query={query} />;

  const [nextMakeUp] = listUnusedMakeUps(ledger, today);
  const openMakeUpBooking = (): void =>
    nextMakeUp?.missedBooking.kind === "training"
      ? openTab({ screen: "Training" })
      : navigation.navigate("BookMakeUp");
  return (
    <Card padding="none">
      <Touchable
        padding="l"
        gap="m"
        onPress={() => navigation.navigate("Statement", { clientProfileId })}
      >
        <Balances ledger={ledger} />
      </Touchable>
      {canBook && nextMakeUp && (
        <Box paddingHorizontal="l" paddingBottom="l">
          <Button label="Book a make-up" variant="tinted" onPress={openMakeUpBooking} />
        </Box>
      )}
    </Card>
  );
}

function describeMakeUp({ missedBooking, booking, endDate }: MakeUp): string {
  return joinDetails(
    `Make-up for ${formatDate(missedBooking.date, "monthDay")}`,
    booking
      ? `booked for ${formatDate(booking.date, "monthDay")}`
      : `use by ${formatDate(endDate, "monthDay")}`,
  );
}

function Balances({ ledger }: { ledger: Ledger }): ReactNode {
  const now = useBarnTime();
  const packages = listCurrentPackages(ledger, now);
  const tuitions = ledger.records.tuitions.filter((tuition) => !hasExpired(tuition, now.date));
  const makeUps = listCurrentMakeUps(ledger, now);
  const prepayments = [...packages, ...tuitions];

  /** A make-up is counted beside the first package or tuition of its kind. */
  function renderTrailing(prepayment: Prepayment): ReactNode {
    const makeUpCount = makeUps.filter(
      ({ missedBooking }) =>
        prepayments.find(({ kind }) => kind === missedBooking.kind) === prepayment,
    ).length;
    if (makeUpCount === 0) return prepayment === prepayments[0] && CHEVRON;
    return <StatusChip label={formatCount(makeUpCount, "make-up")} tone="class" />;
  }

  return (
    <>
      {prepayments.length === 0 && (
        <BalanceHeading
          title="No current package"
          subtitle="See the statement"
          trailing={CHEVRON}
        />
      )}
      {packages.map((credit) => (
        <PackageBalance key={credit.id} credit={credit} trailing={renderTrailing(credit)} />
      ))}
      {tuitions.map((tuition) => (
        <BalanceHeading
          key={tuition.id}
          title={getPrepaymentTitle(tuition)}
          subtitle={
            tuition.startDate > now.date
              ? `From ${formatDate(tuition.startDate, "monthDay")}`
              : describeMakeUpTerms(tuition)
          }
          trailing={renderTrailing(tuition)}
        />
      ))}
      {makeUps.map((makeUp) => (
        <IconNote
          key={makeUp.missedBooking.id}
          icon="refresh-outline"
          tone="class"
          text={describeMakeUp(makeUp)}
        />
      ))}
    </>
  );
}

function describeBookedCount(bookedCount: number, remainingCount: number): string {
  if (bookedCount === 0) return "Not booked yet";
  return bookedCount === remainingCount ? "Already booked" : `${bookedCount} of them booked`;
}

interface PackageBalanceProps {
  credit: PackageCredit;
  trailing: ReactNode;
}

function PackageBalance({ credit, trailing }: PackageBalanceProps): ReactNode {
  const now = useBarnTime();
  const { bookingCount, startDate, endDate } = credit;
  const remainingCount = countRemaining(credit, now);
  const usedCount = bookingCount - remainingCount;
  const bookedCount = credit.bookings.length - usedCount;
  const isExpired = remainingCount > 0 && hasExpired(credit, now.date);

  function describeUse(): string {
    if (remainingCount === 0) return "All used";
    if (isExpired && endDate) return `Ended ${formatDate(endDate, "monthDay")}`;
    return joinDetails(
      describeBookedCount(bookedCount, remainingCount),
      startDate > now.date && `from ${formatDate(startDate, "monthDay")}`,
      endDate && `use by ${formatDate(endDate, "monthDay")}`,
    );
  }

  return (
    <Box gap="s">
      <BalanceHeading
        title={`${remainingCount} of ${formatCount(bookingCount, KIND_NOUNS[credit.kind])} ${isExpired ? "expired" : "left"}`}
        subtitle={describeUse()}
        trailing={trailing}
      />
      <PunchMarks totalCount={bookingCount} usedCount={usedCount} bookedCount={bookedCount} />
    </Box>
  );
}

interface BalanceHeadingProps {
  title: string;
  subtitle: string;
  trailing: ReactNode;
}

function BalanceHeading({ title, subtitle, trailing }: BalanceHeadingProps): ReactNode {
  return (
    <Box flexDirection="row" alignItems="center" gap="s">
      <Box flex={1}>
        <Text variant="strong">{title}</Text>
        <Text variant="secondary">{subtitle}</Text>
      </Box>
      {trailing}
    </Box>
  );
}
