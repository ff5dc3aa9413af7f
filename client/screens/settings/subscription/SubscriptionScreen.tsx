import { type ReactNode, useState } from "react";

import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { LegalLinks } from "@/components/buttons/LegalLinks";
import { Screen } from "@/components/layout/Screen";
import { Banner } from "@/components/messages/Banner";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useNowMs } from "@/hooks/useClock";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { useDeviceState, useServices } from "@/hooks/useRuntime";
import { isMember } from "@/lib/core/selectors";
import { getSubscriber, isBarnProfile } from "@/lib/permissions";
import { BenefitList } from "@/screens/settings/subscription/BenefitList";
import { PlanChoice } from "@/screens/settings/subscription/PlanChoice";
import { SubscriptionCard } from "@/screens/settings/subscription/SubscriptionCard";
import {
  type BillingPeriod,
  describeSubscription,
  findBillingPeriod,
} from "@/screens/settings/subscription/summary";
import { SupportRequest } from "@/screens/settings/subscription/SupportRequest";
import { useStoreTransaction } from "@/screens/settings/subscription/useStoreTransaction";
import type { ScreenProps } from "@/types/routes";

export function SubscriptionScreen({ navigation }: ScreenProps<"Subscription">): ReactNode {
  const profile = useProfile();
  const { barn } = useRecords();
  const { createBilling } = useServices();
  const nowMs = useNowMs();
  const isOnline = useDeviceState((state) => state.isOnline);
  const [period, setPeriod] = useState<BillingPeriod>("Monthly");
  const [isChangingPlan, setIsChangingPlan] = useState(false);
  const transaction = useStoreTransaction(() => setIsChangingPlan(false));
  const plan = `${isBarnProfile(profile) ? "barn" : "member"}${period}` as const;
  const canSubscribe = isMember(profile) && !profile.coveredByBarn;
  const canPurchase = canSubscribe && createBilling(profile.id).isAvailable;
  const subscriber = getSubscriber(barn, profile);
  const { subscriptionExpiresAt } = subscriber;
  const isSubscribed = subscriptionExpiresAt ? Date.parse(subscriptionExpiresAt) > nowMs : false;
  const currentPeriod = isSubscribed ? findBillingPeriod(subscriber) : undefined;
  const arePlansShown = canPurchase && (!isSubscribed || isChangingPlan);
  const hasStatus = !isOnline || Boolean(transaction.notice ?? transaction.errorMessage);
  const hasStoreFooter = arePlansShown || (canPurchase && hasStatus);

  function startPlanChange(): void {
    setPeriod(currentPeriod === "Monthly" ? "Yearly" : "Monthly");
    setIsChangingPlan(true);
    transaction.clearNotice();
  }

  const storeFooter = hasStoreFooter && (
    <>
      {transaction.notice && <Banner {...transaction.notice} />}
      <ErrorBanner message={transaction.errorMessage} onRetry={transaction.retryRequest} />
      {!isOnline && (
        <Text variant="secondary" textAlign="center">
          You need signal to subscribe or restore.
        </Text>
      )}
      {arePlansShown && (
        <Button
          label={
            period === currentPeriod ? "Your current plan" : `Subscribe ${period.toLowerCase()}`
          }
          isDisabled={!isOnline || period === currentPeriod}
          isPending={transaction.pendingRequest === plan}
          onPress={() => transaction.sendRequest(plan)}
        />
      )}
    </>
  );
  const footer =
    canSubscribe && !canPurchase ? <SupportRequest isSubscribed={isSubscribed} /> : storeFooter;
  return (
    <Screen title="Subscription" subtitle={profile.displayName} footer={footer}>
      <SubscriptionCard {...describeSubscription(barn, profile, nowMs)} barnName={barn.name} />
      {arePlansShown && (
        <PlanChoice period={period} currentPeriod={currentPeriod} onChange={setPeriod} />
      )}
      <BenefitList role={profile.role} />
      {canPurchase && !arePlansShown && (
        <Button label="Change plan" variant="tinted" onPress={startPlanChange} />
      )}
      {canPurchase && (
        <Button
          label="Restore a purchase"
          variant="plain"
          isDisabled={!isOnline}
          isPending={transaction.pendingRequest === "restore"}
          onPress={() => transaction.sendRequest("restore")}
        />
      )}
      <Button
        label="How subscriptions work"
        variant="plain"
        onPress={() => navigation.navigate("HelpTopic", { topicId: "subscriptions" })}
      />
      <LegalLinks />
    </Screen>
  );
}
