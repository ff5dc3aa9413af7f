import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, use, useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/buttons/Button";
import { FormTextField } from "@/components/forms/FormTextField";
import { Screen } from "@/components/layout/Screen";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { ProfileSessionContext } from "@/contexts/ProfileSessionContext";
import { useFormSubmit } from "@/hooks/forms/useFormSubmit";
import { useRuntime } from "@/hooks/useRuntime";
import { buildOptionalTextSchema, describeInvalidField } from "@/lib/core/field-schemas";
import { FormIntroduction } from "@/screens/onboarding/email/FormIntroduction";
import { RejoinCard } from "@/screens/onboarding/email/RejoinCard";
import { SeparateAccountSwitch } from "@/screens/onboarding/SeparateAccountSwitch";
import { requestSignInCode } from "@/services/api/account";
import type { EmailPurpose, ScreenProps } from "@/types/routes";

const EMAIL_SCHEMA = z.object({
  email: buildOptionalTextSchema(FIELD_LIMITS.SignInCodeRequest.email)
    .toLowerCase()
    .includes("@", describeInvalidField("email")),
});

const PURPOSE_TEXTS: Record<EmailPurpose, { title: string; heading: string; message: string }> = {
  signIn: {
    title: "Sign in",
    heading: "Welcome back",
    message: "Your profiles and bookings will appear on this phone.",
  },
  createBarn: {
    title: "Create your barn",
    heading: "First, your email",
    message: "It gets you back into your barn if you lose or change your phone.",
  },
  acceptInvitation: {
    title: "Shared profile",
    heading: "First, your email",
    message: "Use your own, not that of the person who is sharing. Their code comes next.",
  },
  addEmail: {
    title: "Add your email",
    heading: "Keep your bookings safe",
    message: "With an email, you can sign in on another phone. Nobody at your barn sees it.",
  },
};

export function EmailScreen({ navigation, route }: ScreenProps<"Email">): ReactNode {
  const { purpose, anonymousAccountId } = route.params;
  const { title, heading, message } = PURPOSE_TEXTS[purpose];
  const { accounts } = useRuntime();
  const session = use(ProfileSessionContext);
  const [isSeparateAccount, setIsSeparateAccount] = useState(false);
  const form = useForm({ resolver: zodResolver(EMAIL_SCHEMA), defaultValues: { email: "" } });

  const codeRequest = useFormSubmit(form, async ({ email }) => {
    await requestSignInCode(accounts.publicApi, email);
    const accountId = purpose === "addEmail" ? session?.accountId : anonymousAccountId;
    navigation.navigate("Code", {
      purpose,
      email,
      anonymousAccountId: isSeparateAccount ? undefined : accountId,
    });
  });

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorBanner message={codeRequest.errorMessage} />
          <Button label="Send code" onPress={codeRequest.run} isPending={codeRequest.isPending} />
        </>
      }
    >
      <FormIntroduction icon="mail-outline" title={heading} message={message} />
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        hint="We’ll send a six-digit code. No password needed."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => codeRequest.run()}
      />
      {anonymousAccountId !== undefined && (
        <SeparateAccountSwitch isOn={isSeparateAccount} onChange={setIsSeparateAccount} />
      )}
      {purpose === "signIn" && session?.isSignedOut() && <RejoinCard />}
    </Screen>
  );
}
