import { type ReactNode, useEffect, useState } from "react";
import { useStore } from "zustand";

import { Icon } from "@/components/base/Icon";
import { PlainTouchable } from "@/components/base/PlainTouchable";
import { PickerRow } from "@/components/forms/PickerRow";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { IconTile } from "@/components/images/IconTile";
import { Sheet } from "@/components/layout/Sheet";
import { RowGroup } from "@/components/lists/RowGroup";
import { useRuntime } from "@/hooks/useRuntime";

import { type BillingOutcome, devStore } from "../dev-store";
import { exposeAutomation } from "./automation";
import { NotificationList } from "./NotificationList";
import { TestLoginList } from "./TestLoginList";

const BILLING_OPTIONS: { value: BillingOutcome; label: string }[] = [
  { value: "active", label: "Active" },
  { value: "expired", label: "Expired" },
  { value: "cancelled", label: "Cancelled" },
  { value: "failed", label: "Failed" },
  { value: "unavailable", label: "Off" },
];

/** A handle on the screen's right edge that opens the test logins and the fakes' switches. */
export function DevPanel(): ReactNode {
  const runtime = useRuntime();
  const settings = useStore(devStore);
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);
  useEffect(() => exposeAutomation(runtime), [runtime]);

  if (!isOpen) {
    return (
      <PlainTouchable
        aria-label="Dev panel"
        onPress={() => setIsOpen(true)}
        hitSlop={12}
        position="absolute"
        top="45%"
        right={0}
        paddingVertical="l"
        borderTopLeftRadius="card"
        borderBottomLeftRadius="card"
        backgroundColor="offSite"
      >
        <Icon name="construct" color="onPrimary" size={15} />
      </PlainTouchable>
    );
  }
  return (
    <Sheet title="Dev panel" onClose={closePanel}>
      <RowGroup>
        <SwitchRow
          title="Airplane mode"
          leading={<IconTile icon="airplane-outline" tone="neutral" />}
          isOn={settings.isAirplaneMode}
          onChange={(isAirplaneMode) => devStore.setState({ isAirplaneMode })}
        />
        <SwitchRow
          title="Push permission"
          leading={<IconTile icon="notifications-outline" tone="neutral" />}
          isOn={settings.isPushAllowed}
          onChange={(isPushAllowed) => devStore.setState({ isPushAllowed })}
        />
        <PickerRow
          title="Billing outcome"
          icon="card-outline"
          options={BILLING_OPTIONS}
          value={settings.billingOutcome}
          onChange={(billingOutcome) => devStore.setState({ billingOutcome })}
        />
      </RowGroup>
      <NotificationList onTapped={closePanel} />
      <TestLoginList onSignedIn={closePanel} />
    </Sheet>
  );
}
