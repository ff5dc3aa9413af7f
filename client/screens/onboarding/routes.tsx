import { Stack } from "@/navigation/stack";
import { CodeScreen } from "@/screens/onboarding/CodeScreen";
import { CreateBarnScreen } from "@/screens/onboarding/CreateBarnScreen";
import { EmailAddedScreen } from "@/screens/onboarding/EmailAddedScreen";
import { EmailScreen } from "@/screens/onboarding/EmailScreen";
import { FindBarnScreen } from "@/screens/onboarding/FindBarnScreen";
import { JoinBarnScreen } from "@/screens/onboarding/JoinBarnScreen";
import { RequestMembershipScreen } from "@/screens/onboarding/RequestMembershipScreen";
import { WelcomeScreen } from "@/screens/onboarding/WelcomeScreen";
import type { BarnCard, JoinRequest } from "@/services/api/types.generated";

export type EmailPurpose = "signIn" | "createBarn" | "addEmail";

interface VerifiedAccount {
  accountId: string;
  email: string;
}

export interface SignUpParams {
  role: JoinRequest["role"];
  /** An account that has just signed in and has no profile; the new profile joins it. */
  accountId?: string;
}

interface EmailParams {
  purpose: EmailPurpose;
  /** The account that gets the email. Without it, the code signs in to the email's own account. */
  anonymousAccountId?: string;
}

export type OnboardingRoutes = {
  Welcome: VerifiedAccount | undefined;
  Email: EmailParams;
  Code: EmailParams & { email: string };
  EmailAdded: { email: string };
  CreateBarn: VerifiedAccount;
  JoinBarn: SignUpParams;
  FindBarn: SignUpParams;
  RequestMembership: SignUpParams & { barn: BarnCard };
};

export const ONBOARDING_SCREENS = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="Email" component={EmailScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
    <Stack.Screen name="EmailAdded" component={EmailAddedScreen} />
    <Stack.Screen name="CreateBarn" component={CreateBarnScreen} />
    <Stack.Screen name="JoinBarn" component={JoinBarnScreen} />
    <Stack.Screen name="FindBarn" component={FindBarnScreen} />
    <Stack.Screen name="RequestMembership" component={RequestMembershipScreen} />
  </>
);
