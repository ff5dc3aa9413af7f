import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Button } from "@/components/buttons/Button";
import { PendingBalance } from "@/components/credits/PendingBalance";
import { Picker } from "@/components/forms/Picker";
import { buildProfileOption } from "@/components/forms/profile-options";
import { RosetteScene } from "@/components/illustrations/RosetteScene";
import { Avatar } from "@/components/images/Avatar";
import { Screen } from "@/components/layout/Screen";
import { ScreenList } from "@/components/layout/ScreenList";
import { CardCell } from "@/components/lists/CardCell";
import { ListRow } from "@/components/lists/ListRow";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { StatusChip } from "@/components/messages/StatusChip";
import { StatusBanners } from "@/components/status/StatusBanners";
import { useLastCredits, usePrepaidLedgers } from "@/hooks/bookings/useLedgers";
import { useBarnTime } from "@/hooks/useClock";
import { useCanWrite } from "@/hooks/usePermissions";
import { useRecords } from "@/hooks/useProfileSession";
import { getMonthRange } from "@/lib/bookings/history";
import type { BarnTime } from "@/lib/core/barn-time";
import { listMembers } from "@/lib/core/selectors";
import { joinDetails, preventLineBreaks } from "@/lib/core/text";
import { listPrepayments } from "@/lib/credits/balances";
import { listBalanceLabels } from "@/lib/credits/descriptions";
import type { Ledger } from "@/lib/credits/ledger";
import { getMonthBalance } from "@/lib/credits/month-totals";
import type { ScreenProps } from "@/types/routes";

const TITLE = "Packages";

function describeBalance(ledger: Ledger, now: BarnTime): string {
  const balance = getMonthBalance(ledger, getMonthRange(now.date), now);
  const labels = listBalanceLabels(balance).map(({ label }) => preventLineBreaks(label));
  return joinDetails(
    joinDetails(...labels, balance.isOnTuition && "Monthly") || "None left this month",
    ledger.records.packages.some(({ isPaid }) => !isPaid) && "not marked paid",
  );
}

/** Lists the clients who have a package or a tuition, starting with those who are running out. */
export function PackagesScreen({ navigation }: ScreenProps<"Packages">): ReactNode {
  const records = useRecords();
  const now = useBarnTime();
  const hasWriteAccess = useCanWrite();
  const clients = listMembers(records, "client");
  const query = usePrepaidLedgers(
    clients.map(({ id }) => id),
    "month",
  );
  const lastCreditClients = useLastCredits().map(({ client }) => client);
  const prepaidIds = new Set(listPrepayments(records).map((item) => item.clientProfileId));
  const prepaidClients = [
    ...new Set([...lastCreditClients, ...clients.filter(({ id }) => prepaidIds.has(id))]),
  ];

  const footer = hasWriteAccess && (
    <Picker
      title="Client"
      options={clients.map(buildProfileOption)}
      value={undefined}
      onChange={(clientProfileId: string) =>
        navigation.navigate("EditPackage", { clientProfileId })
      }
      renderTrigger={(openPicker) => (
        <Button
          label={clients.length > 0 ? "Add a package or tuition" : "Add a client first"}
          isDisabled={clients.length === 0}
          onPress={openPicker}
        />
      )}
    />
  );
  if (prepaidClients.length === 0) {
    return (
      <Screen title={TITLE} subtitle={records.barn.name} footer={footer}>
        <StatusBanners />
        <IllustratedMessage
          illustration={<RosetteScene />}
          title="Let Tackboard keep count"
          message="Give a client a package of lessons, or put them on monthly tuition. You both see what’s left and which make-ups are owed. No money goes through the app."
        />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE} subtitle={records.barn.name} footer={footer} hasOwnScrolling>
      <ScreenList
        data={prepaidClients.map((client) => ({ client, ledger: query.ledgers?.get(client.id) }))}
        keyExtractor={({ client }) => client.id}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <Box gap="s" paddingBottom="xs">
            <StatusBanners />
            <PendingBalance query={query} />
          </Box>
        }
        renderItem={({ item: { client, ledger }, index }) => (
          <CardCell index={index} rowCount={prepaidClients.length}>
            <ListRow
              title={client.displayName}
              subtitle={ledger && describeBalance(ledger, now)}
              leading={<Avatar name={client.displayName} />}
              trailing={
                lastCreditClients.includes(client) && <StatusChip label="Last one" tone="warning" />
              }
              onPress={() => navigation.navigate("Statement", { clientProfileId: client.id })}
            />
          </CardCell>
        )}
      />
    </Screen>
  );
}
