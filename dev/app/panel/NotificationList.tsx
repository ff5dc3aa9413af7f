import type { ReactNode } from "react";
import { useStore } from "zustand";

import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { useDeviceState } from "@/hooks/useRuntime";
import { formatCount } from "@/lib/core/text";
import type { PushMessage } from "@/lib/notifications/messages";
import { generateId } from "@/services/ids";

import { fakeLocalNotifications, notificationCenter, tapMessage } from "../fakes/push";

function sendTestMessage(profileId: string): void {
  void fakeLocalNotifications.showMessage({
    id: generateId(),
    title: "Test message",
    body: "Opens the subscription of the profile that was active.",
    subject: { profileId, subjectType: "subscription", subjectId: profileId },
  });
}

export function NotificationList({ onTapped }: { onTapped: () => void }): ReactNode {
  const { messages, reminders } = useStore(notificationCenter);
  const profileId = useDeviceState(({ activation }) => activation?.session.profileId);
  if (!profileId) return null;

  function openMessage(message: PushMessage): void {
    onTapped();
    tapMessage(message);
  }

  return (
    <Section
      title="Notifications"
      action={{ label: "Send a test message", onPress: () => sendTestMessage(profileId) }}
    >
      <RowGroup>
        {messages.map((message) => (
          <ListRow
            key={message.id}
            title={message.title}
            subtitle={message.body}
            onPress={() => openMessage(message)}
          />
        ))}
        <ListRow
          title={`${formatCount(reminders.length, "reminder")} scheduled`}
          subtitle={reminders[0]?.title}
        />
      </RowGroup>
    </Section>
  );
}
