import type { ReactNode } from "react";

import { ProfileFields } from "@/components/forms/ProfileFields";
import type { SignUpParams } from "@/screens/onboarding/routes";
import {
  SeparateAccountSwitch,
  type SeparateAccountSwitchProps,
} from "@/screens/onboarding/SeparateAccountSwitch";

interface ApplicantFieldsProps extends Pick<SignUpParams, "role"> {
  accountSwitch: SeparateAccountSwitchProps | null;
}

export function ApplicantFields({ role, accountSwitch }: ApplicantFieldsProps): ReactNode {
  return (
    <>
      <ProfileFields
        nameLabel="Your name"
        nameHint={role === "client" ? "Signing up a child? Enter their name." : undefined}
        isOwnName
        hasOffers={role === "trainer"}
      />
      {accountSwitch && <SeparateAccountSwitch {...accountSwitch} />}
    </>
  );
}
