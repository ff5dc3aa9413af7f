import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useProfileClosure } from "@/hooks/accounts/useProfileClosure";
import { useColors } from "@/hooks/layout/useColors";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { isBarnProfile } from "@/lib/permissions";
import {
  buildBarnDeletionConfirmation,
  buildLeavingConfirmation,
} from "@/screens/settings/account/confirmations";
import { deleteBarn, leaveBarn } from "@/services/api/sign-up";

/** Lets the holder of a member's profile leave the barn, or its owner delete it. */
export function MembershipSection(): ReactNode {
  const profile = useProfile();
  const { barn } = useRecords();
  const colors = useColors();
  const deletion = useProfileClosure(buildBarnDeletionConfirmation(barn), ({ api }) =>
    deleteBarn(api, barn.id),
  );
  const leaving = useProfileClosure(buildLeavingConfirmation(profile, barn), ({ api }) =>
    leaveBarn(api, profile.id),
  );
  const isBarn = isBarnProfile(profile);
  const action = isBarn ? deletion : leaving;
  return (
    <Section title="Barn">
      <ErrorBanner message={action.errorMessage} />
      <RowGroup>
        <ListRow
          title={isBarn ? "Delete this barn" : "Leave this barn"}
          titleColor="danger"
          leading={
            <IconTile icon={isBarn ? "close-circle-outline" : "exit-outline"} tone="danger" />
          }
          trailing={action.isPending && <ActivityIndicator color={colors.secondaryText} />}
          onPress={action.run}
        />
      </RowGroup>
    </Section>
  );
}
