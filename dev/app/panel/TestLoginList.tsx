import { type ReactNode, useEffect, useState } from "react";

import { Avatar } from "@/components/images/Avatar";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useRuntime } from "@/hooks/useRuntime";
import { describeError } from "@/lib/core/error-messages";
import { ROLE_NAMES } from "@/lib/core/labels";
import { joinDetails } from "@/lib/core/text";
import type { ProfileRecord } from "@/types/api.generated";

import { signInAs } from "./automation";

const STATE_LABELS: Record<ProfileRecord["state"], string> = {
  pending: "Pending",
  trialFaceToFace: "Trial",
  active: "Active",
  expired: "Read-only",
  rejected: "Declined",
  removed: "Removed",
};

export interface TestLogin {
  email: string;
  profileId: string;
  displayName: string;
  barnName: string;
  role: ProfileRecord["role"];
  state: ProfileRecord["state"];
}

export function TestLoginList({ onSignedIn }: { onSignedIn: () => void }): ReactNode {
  const runtime = useRuntime();
  const [logins, setLogins] = useState<TestLogin[]>([]);
  const [loadErrorMessage, setLoadErrorMessage] = useState<string>();
  const signIn = useAction(({ email, profileId }: TestLogin) =>
    signInAs(runtime, email, profileId).then(onSignedIn),
  );

  useEffect(() => {
    runtime.accounts.publicApi.get<TestLogin[]>("/dev/logins").then(
      ({ data }) => setLogins(data),
      (error: unknown) => setLoadErrorMessage(describeError(error)),
    );
  }, [runtime]);

  return (
    <Section title="Test logins">
      <ErrorBanner message={loadErrorMessage ?? signIn.errorMessage} />
      <RowGroup>
        {logins.map((login) => (
          <ListRow
            key={login.profileId}
            title={login.displayName}
            subtitle={joinDetails(
              login.barnName,
              ROLE_NAMES[login.role],
              STATE_LABELS[login.state],
            )}
            leading={<Avatar name={login.displayName} />}
            onPress={() => signIn.run(login)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
