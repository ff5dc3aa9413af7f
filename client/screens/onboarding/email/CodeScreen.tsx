import { type ReactNode, useState } from "react";

import { Button } from "@/components/buttons/Button";
import { Screen } from "@/components/layout/Screen";
import { Banner } from "@/components/messages/Banner";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useRuntime } from "@/hooks/useRuntime";
import { hasErrorCode } from "@/lib/core/api-error";
import { describeError } from "@/lib/core/error-messages";
import { CodeField } from "@/screens/onboarding/CodeField";
import { CODE_LENGTH } from "@/screens/onboarding/codes";
import { FormIntroduction } from "@/screens/onboarding/email/FormIntroduction";
import { useEmailVerification } from "@/screens/onboarding/email/useEmailVerification";
import { requestSignInCode } from "@/services/api/account";
import type { ScreenProps } from "@/types/routes";

export function CodeScreen(props: ScreenProps<"Code">): ReactNode {
  const { email } = props.route.params;
  const { accounts } = useRuntime();
  const verifyEmail = useEmailVerification(props);
  const [code, setCode] = useState("");
  const [codeErrorMessage, setCodeErrorMessage] = useState<string>();
  const [isResent, setIsResent] = useState(false);

  const verification = useAction(async (typedCode: string) => {
    if (typedCode.length < CODE_LENGTH) return setCodeErrorMessage("Enter all six digits.");
    setIsResent(false);
    await verifyEmail(typedCode).catch((error: unknown) => {
      if (!hasErrorCode(error, "invalid_sign_in_code")) throw error;
      setCode("");
      setCodeErrorMessage(describeError(error));
    });
  });

  const codeRequest = useAction(async () => {
    setIsResent(false);
    await requestSignInCode(accounts.publicApi, email);
    changeCode("");
    setIsResent(true);
  });

  function changeCode(typedCode: string): void {
    setCode(typedCode);
    setCodeErrorMessage(undefined);
    if (typedCode.length === CODE_LENGTH) verification.run(typedCode);
  }

  return (
    <Screen
      title="Enter your code"
      footer={
        <>
          <ErrorBanner message={verification.errorMessage} />
          <Button
            label="Continue"
            onPress={() => verification.run(code)}
            isPending={verification.isPending}
          />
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
      <ErrorBanner message={codeRequest.errorMessage} />
      <Button
        variant="plain"
        label="Send a new code"
        onPress={codeRequest.run}
        isPending={codeRequest.isPending}
      />
    </Screen>
  );
}
