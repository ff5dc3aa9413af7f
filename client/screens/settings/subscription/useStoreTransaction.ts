import { type ComponentProps, useState } from "react";

import type { Banner } from "@/components/messages/Banner";
import { useAction } from "@/hooks/useAction";
import { useAccess } from "@/hooks/useClock";
import { useProfile, useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { isBarnProfile } from "@/lib/permissions";
import type { BillingPlan } from "@/services/services";
import { purchasePlan, type ReportOutcome, restorePurchase } from "@/services/subscriptions";

type StoreRequest = BillingPlan | "restore";
type Notice = ComponentProps<typeof Banner>;

const NOTICES: Record<ReportOutcome, Notice> = {
  recorded: {
    tone: "primary",
    icon: "checkmark-circle-outline",
    message: "Thank you! You’re all set.",
  },
  unchanged: {
    tone: "primary",
    icon: "checkmark-circle-outline",
    message: "Your subscription is up to date.",
  },
  inactive: {
    tone: "neutral",
    icon: "information-circle-outline",
    message: "The store has no active subscription for this profile.",
  },
};

interface StoreTransaction {
  sendRequest: (request: StoreRequest) => void;
  retryRequest: (() => void) | undefined;
  pendingRequest: StoreRequest | undefined;
  notice: Notice | undefined;
  clearNotice: () => void;
  errorMessage: string | undefined;
}

/** Runs one purchase or restore at a time for the active profile. */
export function useStoreTransaction(onPurchased: () => void): StoreTransaction {
  const session = useProfileSession();
  const profile = useProfile();
  const { barn } = useRecords();
  const access = useAccess();
  const { createBilling, confirmAction } = useServices();
  const [lastRequest, setLastRequest] = useState<StoreRequest>();
  const [notice, setNotice] = useState<Notice>();

  async function confirmPurchase(): Promise<boolean> {
    if (access.status !== "barn_expired" || isBarnProfile(profile)) return true;
    return confirmAction({
      title: `${barn.name} is paused`,
      message:
        "You’d start paying now, but you can’t book until the barn renews. Your subscription doesn’t restart it.",
      confirmLabel: "Subscribe anyway",
      cancelLabel: "Not now",
    });
  }

  const action = useAction(async (request: StoreRequest) => {
    setLastRequest(request);
    setNotice(undefined);
    const billing = createBilling(session.profileId);
    if (request === "restore") {
      setNotice(NOTICES[await restorePurchase(session, billing)]);
      return;
    }
    if (
      (await confirmPurchase()) &&
      (await purchasePlan(session, billing, request)) === "recorded"
    ) {
      setNotice(NOTICES.recorded);
      onPurchased();
    }
  });

  return {
    sendRequest: action.run,
    retryRequest: lastRequest && (() => action.run(lastRequest)),
    pendingRequest: action.isPending ? lastRequest : undefined,
    notice,
    clearNotice: () => setNotice(undefined),
    errorMessage: action.errorMessage,
  };
}
