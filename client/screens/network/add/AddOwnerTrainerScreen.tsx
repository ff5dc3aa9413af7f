import { type ReactNode, useState } from "react";

import { ProfileFields } from "@/components/forms/ProfileFields";
import { useRetriedCreation } from "@/hooks/forms/useRetriedCreation";
import { useIsDelegate } from "@/hooks/usePermissions";
import { useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { useRuntime } from "@/hooks/useRuntime";
import { findOwnerTrainer } from "@/lib/memberships/roster";
import type { ProfileValues } from "@/lib/profiles/profile-form";
import { NewMemberForm } from "@/screens/network/add/NewMemberForm";
import { OutcomeScreen } from "@/screens/network/OutcomeScreen";
import { addOwnerTrainer } from "@/services/api/members";
import { generateId } from "@/services/ids";
import { importProfiles } from "@/services/profile-import";

const SCREEN_TITLE = "Add myself";

export function AddOwnerTrainerScreen(): ReactNode {
  const runtime = useRuntime();
  const session = useProfileSession();
  const isDelegate = useIsDelegate();
  const ownerTrainer = findOwnerTrainer(useRecords());
  const [id] = useState(generateId);
  const runCreation = useRetriedCreation();

  function createTrainer(values: ProfileValues): Promise<void> {
    return runCreation({
      async createRecord() {
        await addOwnerTrainer(session.api, { id, ...values });
        await importProfiles(runtime, session.accountId, id);
        return session;
      },
      drafts: [{ type: "saveProfile", payload: { id, ...values } }],
    });
  }

  if (isDelegate) {
    return (
      <OutcomeScreen
        screenTitle={SCREEN_TITLE}
        title="This is for the barn’s owner"
        message="The barn’s subscription covers only its owner as a trainer. To teach here yourself, choose Sign up in the menu and use the barn’s join code."
      />
    );
  }
  // The form stays for its own profile, so that a failed import can be retried.
  if (ownerTrainer && ownerTrainer.id !== id) {
    return (
      <OutcomeScreen
        screenTitle={SCREEN_TITLE}
        title="You’re already a trainer"
        message={`The barn’s subscription covers one trainer profile: ${ownerTrainer.displayName}.`}
      />
    );
  }
  return (
    <NewMemberForm
      title={SCREEN_TITLE}
      introduction="Do you teach here too? The barn’s subscription covers one trainer profile for you. Switch to it from the top of any tab."
      submitLabel="Add me as a trainer"
      createMember={createTrainer}
    >
      <ProfileFields
        nameLabel="Your name"
        nameHint="Clients see it when they book."
        isOwnName
        hasOffers
      />
    </NewMemberForm>
  );
}
