import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { OpenGateScene } from "@/components/illustrations/OpenGateScene";
import { Screen } from "@/components/layout/Screen";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { SkeletonList } from "@/components/lists/SkeletonList";
import { Banner } from "@/components/messages/Banner";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { useAction } from "@/hooks/useAction";
import {
  useProfile,
  useProfileSession,
  useProfileState,
  useRecords,
} from "@/hooks/useProfileSession";
import { describeQueryError } from "@/lib/core/error-messages";
import type { Role } from "@/lib/core/records";
import { formatCount } from "@/lib/core/text";
import { formatProfileName } from "@/lib/profiles/names";
import { DelegateRow } from "@/screens/profiles/sharing/DelegateRow";
import { DelegateSheet } from "@/screens/profiles/sharing/DelegateSheet";
import { InvitationSheet } from "@/screens/profiles/sharing/InvitationSheet";
import { createInvitation, deleteInvitations, fetchDelegates } from "@/services/api/delegates";
import type { DelegateRecord } from "@/types/api.generated";

const EXPLANATIONS_BY_ROLE: Record<Role, string> = {
  barn: "A partner or an assistant signs in with their own email, runs the barn with you and gets its messages. They can’t share or delete it.",
  trainer:
    "An assistant signs in with their own email, manages this schedule and gets its messages. They can’t share or delete the profile.",
  client:
    "A second parent or a partner signs in with their own email, books and gets the messages. They can’t share or delete the profile.",
};

/** What the holder sees: who else uses the profile, and how to invite one more. */
export function DelegateListScreen(): ReactNode {
  const { api, profileId } = useProfileSession();
  const profile = useProfile();
  const profileName = formatProfileName(profile, useRecords().barn);
  const [code, setCode] = useState<string>();
  const [selectedDelegate, setSelectedDelegate] = useState<DelegateRecord>();
  // An acceptance advances the barn's revision, so the list is fetched again for each one.
  const revision = useProfileState(({ deviceProfile }) => deviceProfile.revision);
  const query = useQuery({
    queryKey: ["delegates", profileId, revision],
    placeholderData: keepPreviousData,
    queryFn: () => fetchDelegates(api, profileId),
  });
  const invitation = useAction(async () => {
    setCode((await createInvitation(api, profileId)).code);
    await query.refetch();
  });
  const cancellation = useAction(async () => {
    await deleteInvitations(api, profileId);
    await query.refetch();
  });

  const { delegates = [], openInvitationCount = 0, maxDelegateCount } = query.data ?? {};
  const isFull = delegates.length === maxDelegateCount;
  const explanation = EXPLANATIONS_BY_ROLE[profile.role];
  const footer = (
    <>
      <ErrorBanner message={invitation.errorMessage ?? cancellation.errorMessage} />
      {isFull && (
        <Text variant="secondary" textAlign="center">
          You can share with up to {maxDelegateCount} people.
        </Text>
      )}
      <Button
        label="Invite someone"
        icon="person-add-outline"
        isDisabled={isFull}
        isPending={invitation.isPending}
        onPress={invitation.run}
      />
    </>
  );

  return (
    <Screen title="Sharing" subtitle={profileName} footer={footer}>
      <ErrorBanner message={describeQueryError(query)} onRetry={() => void query.refetch()} />
      {openInvitationCount > 0 && (
        <Banner
          tone="class"
          icon="hourglass-outline"
          message={`${formatCount(openInvitationCount, "invitation")} not used yet.`}
          action={{ label: "Cancel", onPress: cancellation.run }}
        />
      )}
      {query.isPending && <SkeletonList />}
      {!query.isPending && delegates.length === 0 && (
        <IllustratedMessage
          illustration={<OpenGateScene />}
          title="Let someone help"
          message={explanation}
        />
      )}
      {delegates.length > 0 && (
        <Section title="Shared with">
          <RowGroup>
            {delegates.map((delegate) => (
              <DelegateRow
                key={delegate.accountId}
                delegate={delegate}
                onPress={() => setSelectedDelegate(delegate)}
              />
            ))}
          </RowGroup>
          <Text variant="secondary">{explanation}</Text>
        </Section>
      )}
      {code !== undefined && (
        <InvitationSheet profileName={profileName} code={code} onClose={() => setCode(undefined)} />
      )}
      {selectedDelegate && (
        <DelegateSheet
          delegate={selectedDelegate}
          onRevoked={query.refetch}
          onClose={() => setSelectedDelegate(undefined)}
        />
      )}
    </Screen>
  );
}
