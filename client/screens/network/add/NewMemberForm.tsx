import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { FormProvider, useForm, useFormState } from "react-hook-form";

import { Text } from "@/components/base/Text";
import { SubmitFooter } from "@/components/forms/SubmitFooter";
import { Screen } from "@/components/layout/Screen";
import { AccessBanner } from "@/components/status/AccessBanner";
import { useDiscardGuard } from "@/hooks/forms/useDiscardGuard";
import { useFormSubmit } from "@/hooks/forms/useFormSubmit";
import { useWritePermission } from "@/hooks/usePermissions";
import { useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { canManageBarn } from "@/lib/permissions";
import {
  NEW_PROFILE_VALUES,
  PROFILE_SCHEMA,
  type ProfileValues,
} from "@/lib/profiles/profile-form";

interface NewMemberFormProps {
  title: string;
  introduction: string;
  submitLabel: string;
  initialName?: string;
  createMember: (values: ProfileValues) => Promise<void>;
  /** `ProfileFields`, and any further rows. */
  children: ReactNode;
}

/** The screen on which the barn creates a profile itself. */
export function NewMemberForm({
  title,
  introduction,
  submitLabel,
  initialName = "",
  createMember,
  children,
}: NewMemberFormProps): ReactNode {
  const session = useProfileSession();
  const { barn } = useRecords();
  const canManage = useWritePermission(canManageBarn);
  const form = useForm({
    resolver: zodResolver(PROFILE_SCHEMA),
    defaultValues: { ...NEW_PROFILE_VALUES, displayName: initialName },
  });
  const { control } = form;
  const leaveScreen = useDiscardGuard(useFormState({ control }).isDirty);
  const submission = useFormSubmit(form, async (values) => {
    await createMember(values);
    await session.requestSync();
    leaveScreen();
  });
  const footer = (
    <SubmitFooter
      label={submitLabel}
      control={control}
      submit={submission}
      isDisabled={!canManage}
    />
  );
  return (
    <Screen title={title} subtitle={barn.name} footer={footer}>
      <AccessBanner />
      <Text color="secondaryText">{introduction}</Text>
      <FormProvider {...form}>{children}</FormProvider>
    </Screen>
  );
}
