import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { useAccountEmail } from "@/hooks/accounts/useAccountEmail";
import { useIsDelegate } from "@/hooks/usePermissions";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { isBarnProfile, isTrainer } from "@/lib/permissions";

/** The recovery of a signed-out account without an email. Barns and delegates always have one. */
export function RejoinCard(): ReactNode {
  const navigation = useNavigation();
  const profile = useProfile();
  const { barn } = useRecords();
  const email = useAccountEmail();
  const isDelegate = useIsDelegate();
  if (email !== null || isDelegate || isBarnProfile(profile)) return null;
  const role = isTrainer(profile) ? "trainer" : "client";
  return (
    <Card gap="m">
      <Text role="heading" variant="section">
        Never added an email?
      </Text>
      <Text variant="secondary">
        Join again, then ask {barn.name} to link your old profile. That brings back your bookings
        and horses. Changes that weren’t sent stay listed under the old profile, for you to make
        again.
      </Text>
      <Button
        label="Join again"
        variant="tinted"
        onPress={() => navigation.navigate("JoinBarn", { role })}
      />
    </Card>
  );
}
