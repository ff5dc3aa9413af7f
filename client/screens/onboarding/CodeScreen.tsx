import { type ReactNode, useState } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ErrorBanner } from "@/components/ErrorBanner";
import { Screen } from "@/components/layout/Screen";
import { useAction } from "@/hooks/useAction";
import { useRuntime } from "@/hooks/useRuntime";
import { describeError } from "@/lib/format/errors";
import { CODE_LENGTH } from "@/lib/input/codes";
import type { ScreenProps } from "@/navigation/stack";
import { CodeField } from "@/screens/onboarding/CodeField";
import { FormIntroduction } from "@/screens/onboarding/FormIntroduction";
import { useEmailVerification } from "@/screens/onboarding/useEmailVerification";
import { requestSignInCode } from "@/services/api/account";
import { hasErrorCode } from "@/services/api/api-error";

export function CodeScreen(props: ScreenProps<"Code">): ReactNode {
  const { email } = props.route.params;
  const { accounts } = useRuntime();
  const verifyEmail = useEmailVerification(props);
  const [code, setCode] = useState("");
  const [codeErrorMessage, setCodeErrorMessage] = useState<string>();
  const [isResent, setIsResent] = useState(false);

  const verify = useAction(async (typedCode: string) => {
    if (typedCode.length < CODE_LENGTH) return setCodeErrorMessage("Enter all six digits.");
    setIsResent(false);
    await verifyEmail(typedCode).catch((error: unknown) => {
      if (!hasErrorCode(error, "invalid_sign_in_code")) throw error;
      setCode("");
      setCodeErrorMessage(describeError(error));
    });
  });

  const resend = useAction(async () => {
    setIsResent(false);
    await requestSignInCode(accounts.publicApi, email);
    changeCode("");
    setIsResent(true);
  });

  function changeCode(typedCode: string): void {
    setCode(typedCode);
    setCodeErrorMessage(undefined);
    if (typedCode.length === CODE_LENGTH) verify.run(typedCode);
  }

  return (
    <Screen
      title="Enter your code"
      footer={
        <>
          <ErrorBanner message={verify.errorMessage} />
          <Button label="Continue" onPress={() => verify.run(code)} isPending={verify.isPending} />
        </>
      }
    >
      <FormIntroduction
        icon="mail-unread-outline"
        title="Check your email"
        message={`We sent a code to ${email}.`}
      />
      <CodeField
        kind="signIn"
        label="Six-digit code"
        hint="It works for ten minutes. Not there? Look in spam."
        errorMessage={codeErrorMessage}
        code={code}
        onChangeCode={changeCode}
      />
      {isResent && (
        <Banner
          tone="primary"
          icon="checkmark-circle-outline"
          message="A new code is on its way."
        />
      )}
      <ErrorBanner message={resend.errorMessage} />
      <Button
        variant="plain"
        label="Send a new code"
        onPress={resend.run}
        isPending={resend.isPending}
      />
    </Screen>
  );
}
