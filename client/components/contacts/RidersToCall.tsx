import { type ReactNode, useState } from "react";

import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { RiderToCallCard } from "@/components/contacts/RiderToCallCard";
import { Sheet } from "@/components/layout/Sheet";
import { Section } from "@/components/lists/Section";
import { Banner } from "@/components/messages/Banner";
import { useRidersToCall } from "@/hooks/bookings/useRidersToCall";
import { useProfileSession } from "@/hooks/useProfileSession";
import type { RiderToCall } from "@/lib/bookings/riders-to-call";
import { formatCount } from "@/lib/core/text";

const TITLE = "Call or text";

interface RidersToCallSectionProps {
  /** The booking or class on screen. If no change concerns it, the list shrinks to its banner. */
  occurrenceId?: string;
}

/** The whole list, for a screen that staff see right after a cancellation or a move. */
export function RidersToCallSection({ occurrenceId }: RidersToCallSectionProps): ReactNode {
  const riders = useRidersToCall();
  if (riders.length === 0) return null;
  const changedIds = riders.flatMap(({ changes }) =>
    changes.flatMap(({ after }) => [after.id, after.groupClassId]),
  );
  if (occurrenceId && !changedIds.includes(occurrenceId))
    return <BannerWithSheet riders={riders} />;
  return (
    <Section title={`${TITLE} · ${riders.length}`}>
      <RiderList riders={riders} />
    </Section>
  );
}

/** One line that opens the list in a sheet. */
export function RidersToCallBanner(): ReactNode {
  const riders = useRidersToCall();
  return riders.length > 0 && <BannerWithSheet riders={riders} />;
}

function BannerWithSheet({ riders }: { riders: RiderToCall[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Banner
        tone="warning"
        icon="call-outline"
        message={`${formatCount(riders.length, "rider gets", "riders get")} no email about your change.`}
        action={{ label: TITLE, onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <Sheet title={TITLE} onClose={closeSheet}>
          <RiderList riders={riders} onNavigate={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

interface RiderListProps {
  riders: RiderToCall[];
  onNavigate?: () => void;
}

function RiderList({ riders, onNavigate }: RiderListProps): ReactNode {
  const session = useProfileSession();
  return (
    <>
      <Text variant="secondary">They get no email from Tackboard, so they may not know yet.</Text>
      {riders.map((entry) => (
        <RiderToCallCard key={entry.rider.id} {...entry} onNavigate={onNavigate} />
      ))}
      <Button
        label="I’ve told them"
        variant="tinted"
        icon="checkmark"
        onPress={() => void session.clearTrackedBookings()}
      />
    </>
  );
}
