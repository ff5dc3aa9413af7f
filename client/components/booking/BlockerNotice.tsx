import type { ReactNode } from "react";

import { ClosedGateScene } from "@/components/illustrations/ClosedGateScene";
import { EmptyArenaScene } from "@/components/illustrations/EmptyArenaScene";
import { StallScene } from "@/components/illustrations/StallScene";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { useProfile } from "@/hooks/useProfileSession";
import { type BlockerSubject, describeBlocker } from "@/lib/bookings/forms/blocker-messages";

function renderIllustration({ blocker, kind }: BlockerSubject): ReactNode {
  if (blocker === "barnExpired" || blocker === "memberExpired") return <ClosedGateScene />;
  return kind === "lesson" ? <EmptyArenaScene /> : <StallScene />;
}

/** Says why nothing can be booked, and offers the next step. */
export function BlockerNotice(subject: BlockerSubject): ReactNode {
  const openRoute = useOpenRoute();
  const { title, message, actionLabel, route } = describeBlocker(subject, useProfile());
  return (
    <IllustratedMessage
      title={title}
      message={message}
      illustration={renderIllustration(subject)}
      action={{ label: actionLabel, onPress: () => openRoute(route) }}
    />
  );
}
