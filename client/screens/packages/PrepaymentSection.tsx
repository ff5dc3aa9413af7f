import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { useWritePermission } from "@/hooks/usePermissions";
import { useRecords } from "@/hooks/useProfileSession";
import { sortByKey } from "@/lib/core/collections";
import { isPackage, listClientPrepayments } from "@/lib/credits/balances";
import { describePrepayment, getPrepaymentTitle } from "@/lib/credits/descriptions";
import { canManageBarn } from "@/lib/permissions";
import { dateFormatter } from "@/services/locale";

/** Lists a client's packages and tuitions, newest first, for the barn to edit. */
export function PrepaymentSection({ clientProfileId }: { clientProfileId: string }): ReactNode {
  const navigation = useNavigation();
  const canEdit = useWritePermission(canManageBarn);
  const prepayments = sortByKey(
    listClientPrepayments(useRecords(), clientProfileId),
    ({ startDate, id }) => `${startDate} ${id}`,
  ).reverse();
  if (prepayments.length === 0) return null;
  const openEditor = (prepaymentId: string): void =>
    navigation.navigate("EditPackage", { clientProfileId, prepaymentId });
  return (
    <Section title="Packages and tuition">
      <RowGroup>
        {prepayments.map((prepayment) => (
          <ListRow
            key={prepayment.id}
            title={getPrepaymentTitle(prepayment)}
            subtitle={describePrepayment(prepayment, dateFormatter)}
            leading={
              <IconTile
                icon={isPackage(prepayment) ? "ticket-outline" : "repeat"}
                tone={prepayment.kind === "lesson" ? "primary" : "training"}
              />
            }
            onPress={canEdit ? () => openEditor(prepayment.id) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
