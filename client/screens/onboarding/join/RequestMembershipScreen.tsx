import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { FormProvider, useForm, useFormState } from "react-hook-form";

import { SubmitFooter } from "@/components/forms/SubmitFooter";
import { Screen } from "@/components/layout/Screen";
import { ListingCard } from "@/components/listing/ListingCard";
import { ReportListingButton } from "@/components/listing/ReportListingButton";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useDiscardGuard } from "@/hooks/forms/useDiscardGuard";
import { useFormSubmit } from "@/hooks/forms/useFormSubmit";
import { hasErrorCode } from "@/lib/core/api-error";
import { NEW_PROFILE_VALUES, PROFILE_SCHEMA } from "@/lib/profiles/profile-form";
import { ApplicantFields } from "@/screens/onboarding/join/ApplicantFields";
import { EarlierSignUpScreen } from "@/screens/onboarding/join/EarlierSignUpScreen";
import { useSignUp } from "@/screens/onboarding/join/useSignUp";
import { requestMembership } from "@/services/api/sign-up";
import type { ScreenProps } from "@/types/routes";

export function RequestMembershipScreen({ route }: ScreenProps<"RequestMembership">): ReactNode {
  const { role, barn } = route.params;
  const { accountSwitch, earlierSignUp, createProfile } = useSignUp(route.params);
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

  const submission = useFormSubmit(form, (values) =>
    createProfile(values, (api, applicant) =>
      requestMembership(api, { ...applicant, ...values, barnId: barn.id }),
    ).catch(showUnlistedError),
  );

  if (earlierSignUp) return <EarlierSignUpScreen {...earlierSignUp} />;
  return (
    <Screen
      title={barn.name}
      subtitle={`Join as a ${role}`}
      footer={
        isListed ? (
          <SubmitFooter label="Ask to join" control={control} submit={submission} />
        ) : (
          <ErrorBanner message="This barn has stopped taking requests. Go back to find another." />
        )
      }
    >
      <ListingCard barn={barn} />
      <FormProvider {...form}>
        <ApplicantFields role={role} accountSwitch={accountSwitch} />
      </FormProvider>
      <ReportListingButton barn={barn} />
    </Screen>
  );
}
