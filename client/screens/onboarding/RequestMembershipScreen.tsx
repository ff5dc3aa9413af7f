import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { FormProvider, useForm, useFormState } from "react-hook-form";

import { ErrorBanner } from "@/components/ErrorBanner";
import { SubmitFooter } from "@/components/forms/SubmitFooter";
import { Screen } from "@/components/layout/Screen";
import { ListingCard } from "@/components/listing/ListingCard";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { NEW_PROFILE_VALUES, PROFILE_SCHEMA } from "@/lib/members/profile-form";
import type { ScreenProps } from "@/navigation/stack";
import { ApplicantFields } from "@/screens/onboarding/ApplicantFields";
import { useSignUp } from "@/screens/onboarding/useSignUp";
import { hasErrorCode } from "@/services/api/api-error";
import { requestMembership } from "@/services/api/sign-up";

export function RequestMembershipScreen({ route }: ScreenProps<"RequestMembership">): ReactNode {
  const { role, barn } = route.params;
  const { accountSwitch, createProfile } = useSignUp(route.params);
  const [isListed, setIsListed] = useState(true);
  const form = useForm({
    resolver: zodResolver(PROFILE_SCHEMA),
    defaultValues: NEW_PROFILE_VALUES,
  });
  const { control } = form;
  useDiscardGuard(useFormState({ control }).isDirty && isListed);

  function showUnlistedError(error: unknown): void {
    if (!hasErrorCode(error, "not_found")) throw error;
    setIsListed(false);
  }

  const request = useFormSubmit(form, (values) =>
    createProfile((api, applicant) =>
      requestMembership(api, { ...applicant, ...values, barnId: barn.id }),
    ).catch(showUnlistedError),
  );

  return (
    <Screen
      title={barn.name}
      subtitle={`Join as a ${role}`}
      footer={
        isListed ? (
          <SubmitFooter label="Ask to join" control={control} submit={request} />
        ) : (
          <ErrorBanner message="This barn has stopped taking requests. Go back to find another." />
        )
      }
    >
      <ListingCard barn={barn} />
      <FormProvider {...form}>
        <ApplicantFields role={role} accountSwitch={accountSwitch} />
      </FormProvider>
    </Screen>
  );
}
