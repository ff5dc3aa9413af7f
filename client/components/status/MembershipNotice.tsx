import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { ListingCard } from "@/components/listing/ListingCard";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useAccess } from "@/hooks/useClock";
import { useProfile, useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { useRuntime } from "@/hooks/useRuntime";
import { describeAccess, type StatusLabel } from "@/lib/core/labels";
import { isTrainer } from "@/lib/permissions";
import { withdrawRequest } from "@/services/api/sign-up";

/** What every tab shows to a pending, rejected or removed profile. */
export function MembershipNotice(): ReactNode {
  const { state } = useProfile();
  const status = describeAccess(useAccess());
  return state === "pending" ? <PendingNotice status={status} /> : <ClosedNotice status={status} />;
}

interface NoticeProps {
  status: StatusLabel;
}

function PendingNotice({ status }: NoticeProps): ReactNode {
  const runtime = useRuntime();
  const session = useProfileSession();
  const { barn } = useRecords();
  // A former member's application already has the end of their first trial.
  const { trialEndsAt } = useProfile();
  const outcome = trialEndsAt ? "You’re back in" : "Your free trial starts";
  const withdraw = useAction(async () => {
    const isConfirmed = await runtime.services.confirmAction({
      title: "Withdraw your request?",
      message: `${barn.name} will no longer see it. You can ask again later.`,
      confirmLabel: "Withdraw",
      cancelLabel: "Keep waiting",
    });
    if (!isConfirmed) return;
    await withdrawRequest(session.api, session.profileId);
    await runtime.removeProfile(session);
  });
  return (
    <>
      <NoticeHeading
        title="Waiting for approval"
        message={`${barn.name} has your request. ${outcome} when they approve it.`}
      />
      <ListingCard barn={barn} status={status} />
      <ErrorBanner message={withdraw.errorMessage} />
      <Button
        variant="danger"
        label="Withdraw request"
        onPress={withdraw.run}
        isPending={withdraw.isPending}
      />
    </>
  );
}

function ClosedNotice({ status }: NoticeProps): ReactNode {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const session = useProfileSession();
  const { displayName, role, state } = useProfile();
  const { barn } = useRecords();
  const remove = useAction(async () => {
    const isConfirmed = await runtime.services.confirmAction({
      title: "Remove this profile?",
      message: `${displayName} at ${barn.name} will no longer appear on this phone.`,
      confirmLabel: "Remove",
      cancelLabel: "Keep",
    });
    if (isConfirmed) await runtime.removeProfile(session);
  });
  return (
    <>
      <NoticeHeading
        title={state === "rejected" ? "Request declined" : "No longer a member"}
        message={`Talk to ${barn.name} if this is a mistake. You can ask again, or join another barn.`}
      />
      <Button
        label="Join a barn"
        onPress={() =>
          navigation.navigate("JoinBarn", { role: isTrainer({ role }) ? "trainer" : "client" })
        }
      />
      <ErrorBanner message={remove.errorMessage} />
      <Button
        variant="danger"
        label="Remove from this phone"
        onPress={remove.run}
        isPending={remove.isPending}
      />
      <ListingCard barn={barn} status={status} />
    </>
  );
}

function NoticeHeading({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Box gap="xs">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="secondaryText">{message}</Text>
    </Box>
  );
}
