import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { FormProvider, useController, useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/buttons/Button";
import { SubmitFooter } from "@/components/forms/SubmitFooter";
import { Screen } from "@/components/layout/Screen";
import { useDiscardGuard } from "@/hooks/forms/useDiscardGuard";
import { useFormSubmit } from "@/hooks/forms/useFormSubmit";
import { hasErrorCode } from "@/lib/core/api-error";
import { describeError } from "@/lib/core/error-messages";
import { NEW_PROFILE_VALUES, PROFILE_SCHEMA } from "@/lib/profiles/profile-form";
import { CodeField } from "@/screens/onboarding/CodeField";
import { CODE_LENGTH } from "@/screens/onboarding/codes";
import { ApplicantFields } from "@/screens/onboarding/join/ApplicantFields";
import { EarlierSignUpScreen } from "@/screens/onboarding/join/EarlierSignUpScreen";
import { useSignUp } from "@/screens/onboarding/join/useSignUp";
import { joinBarn } from "@/services/api/sign-up";
import type { ScreenProps } from "@/types/routes";

const JOIN_SCHEMA = PROFILE_SCHEMA.safeExtend({
  joinCode: z.string().toUpperCase().length(CODE_LENGTH, "Enter all six characters."),
});

const BARN_PAUSED_MESSAGE = "That barn is paused. You can join once its owner renews.";

export function JoinBarnScreen({ navigation, route }: ScreenProps<"JoinBarn">): ReactNode {
  const { role } = route.params;
  const { accountSwitch, earlierSignUp, createProfile } = useSignUp(route.params);
  const form = useForm({
    resolver: zodResolver(JOIN_SCHEMA),
    defaultValues: { ...NEW_PROFILE_VALUES, joinCode: "" },
  });
  const { control } = form;
  const { field, fieldState, formState } = useController({ control, name: "joinCode" });
  useDiscardGuard(formState.isDirty);

  function changeCode(joinCode: string): void {
    field.onChange(joinCode);
    if (joinCode.length === CODE_LENGTH && form.getValues("displayName") === "") {
      form.setFocus("displayName");
    }
  }

  function showJoinCodeError(error: unknown): void {
    if (!hasErrorCode(error, "invalid_join_code", "barn_expired")) throw error;
    const message = error.code === "barn_expired" ? BARN_PAUSED_MESSAGE : describeError(error);
    form.setError("joinCode", { message });
  }

  const submission = useFormSubmit(form, (values) =>
    createProfile(values, (api, applicant) => joinBarn(api, { ...applicant, ...values })).catch(
      showJoinCodeError,
    ),
  );

  if (earlierSignUp) return <EarlierSignUpScreen {...earlierSignUp} />;
  return (
    <Screen
      title="Join a barn"
      subtitle={`As a ${role}`}
      footer={<SubmitFooter label="Join barn" control={control} submit={submission} />}
    >
      <CodeField
        kind="join"
        label="Join code"
        hint="Ask your barn for its six-character code."
        errorMessage={fieldState.error?.message}
        code={field.value}
        onChangeCode={changeCode}
      />
      <Button
        variant="tinted"
        icon="search"
        label="No code? Find a barn"
        onPress={() => navigation.navigate("FindBarn", route.params)}
      />
      <FormProvider {...form}>
        <ApplicantFields role={role} accountSwitch={accountSwitch} />
      </FormProvider>
    </Screen>
  );
}
