import type { ComponentProps, ReactNode } from "react";

import { Card } from "@/components/base/Card";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { IconTile } from "@/components/images/IconTile";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";
import type { BookingRecord } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

export function NoShowSwitch({ booking }: { booking: BookingRecord }): ReactNode {
  return (
    <MutationSwitch
      leading={<IconTile icon="person-remove-outline" tone="warning" />}
      title="Mark as no-show"
      isOn={booking.attendance === "noShow"}
      buildDraft={(isOn) => ({
        type: "setAttendance",
        payload: { bookingId: booking.id, attendance: isOn ? "noShow" : null },
      })}
    />
  );
}

export function WaiveSwitch({ booking }: { booking: BookingRecord }): ReactNode {
  return (
    <MutationSwitch
      leading={<IconTile icon="gift-outline" tone="class" />}
      title="Waive this one"
      subtitle="Nothing is used, billed or earned"
      isOn={booking.isWaived}
      buildDraft={(isWaived) => ({
        type: "waiveBooking",
        payload: { bookingId: booking.id, isWaived },
      })}
    />
  );
}

interface MutationSwitchProps extends Omit<ComponentProps<typeof SwitchRow>, "onChange"> {
  buildDraft: (isOn: boolean) => MutationDraft;
}

function MutationSwitch({ buildDraft, ...rowProps }: MutationSwitchProps): ReactNode {
  const session = useProfileSession();
  const change = useAction((isOn: boolean) => session.enqueueMutations(buildDraft(isOn)));
  return (
    <Card padding="none">
      <SwitchRow {...rowProps} onChange={change.run} />
      <ErrorBanner message={change.errorMessage} />
    </Card>
  );
}
