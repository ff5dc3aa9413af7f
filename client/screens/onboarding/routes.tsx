import { Stack } from "@/navigation/stack";
import { WelcomeScreen } from "@/screens/onboarding/WelcomeScreen";

export type OnboardingRoutes = {
  Welcome: undefined;
  Email: { purpose: "signIn" | "createBarn" | "addEmail" };
};

export const ONBOARDING_SCREENS = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
  </>
);
