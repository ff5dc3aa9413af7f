import type { ReactNode } from "react";

import { ProfileFields } from "@/components/forms/ProfileFields";
import { isClient, isTrainer } from "@/lib/permissions";
import {
  SeparateAccountSwitch,
  type SeparateAccountSwitchProps,
} from "@/screens/onboarding/SeparateAccountSwitch";
import type { SignUpParams } from "@/types/routes";

interface ApplicantFieldsProps extends Pick<SignUpParams, "role"> {
  accountSwitch: SeparateAccountSwitchProps | null;
}

export function ApplicantFields({ role, accountSwitch }: ApplicantFieldsProps): ReactNode {
  return (
    <>
      <ProfileFields
        nameLabel="Your name"
        nameHint={isClient({ role }) ? "Signing up a child? Enter their name." : undefined}
        isOwnName
        hasOffers={isTrainer({ role })}
      />
      {accountSwitch && <SeparateAccountSwitch {...accountSwitch} />}
    </>
  );
}
