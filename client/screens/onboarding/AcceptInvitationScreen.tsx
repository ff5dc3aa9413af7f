import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { FormTextField } from "@/components/forms/FormTextField";
import { SubmitFooter } from "@/components/forms/SubmitFooter";
import { IconTile } from "@/components/images/IconTile";
import { Screen } from "@/components/layout/Screen";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { IconNote } from "@/components/messages/IconNote";
import { useFormSubmit } from "@/hooks/forms/useFormSubmit";
import { useRuntime } from "@/hooks/useRuntime";
import { type ApiError, hasErrorCode } from "@/lib/core/api-error";
import { describeError } from "@/lib/core/error-messages";
import { extractInvitationCode, INVITATION_CODE_LENGTH } from "@/lib/profiles/invitation-codes";
import { acceptInvitation } from "@/services/api/delegates";
import { activateNewProfile } from "@/services/profile-import";
import type { ScreenProps } from "@/types/routes";

const INVITATION_SCHEMA = z.object({
  code: z
    .string()
    .overwrite(extractInvitationCode)
    .length(INVITATION_CODE_LENGTH, "The code has ten letters and digits."),
});

function describeCodeError(error: ApiError): string {
  if (error.reason) return describeError(error);
  return error.code === "not_found"
    ? "That code is wrong, used or out of date. Ask for a new one."
    : "That profile is already yours. The code is for someone with their own email.";
}

export function AcceptInvitationScreen({
  navigation,
  route,
}: ScreenProps<"AcceptInvitation">): ReactNode {
  const { accountId, email } = route.params;
  const runtime = useRuntime();
  const form = useForm({ resolver: zodResolver(INVITATION_SCHEMA), defaultValues: { code: "" } });

  function showCodeError(error: unknown): void {
    if (!hasErrorCode(error, "not_found", "invalid_state")) throw error;
    form.setError("code", { message: describeCodeError(error) });
  }

  const acceptance = useFormSubmit(form, ({ code }) =>
    acceptInvitation(runtime.accounts.createAccountApi(accountId), code).then(
      ({ profile }) => activateNewProfile(runtime, accountId, profile.id),
      showCodeError,
    ),
  );

  return (
    <Screen
      title="Shared profile"
      footer={<SubmitFooter label="Add the profile" control={form.control} submit={acceptance} />}
    >
      <FormTextField
        control={form.control}
        name="code"
        label="Invitation code"
        hint="Ten letters and digits, from the person who is sharing with you."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => acceptance.run()}
      />
      <RowGroup>
        <ListRow
          title="Your email"
          subtitle={email}
          leading={<IconTile icon="mail-outline" tone="neutral" />}
          onPress={() => navigation.navigate("Email", { purpose: "acceptInvitation" })}
        />
      </RowGroup>
      <IconNote
        icon="eye-outline"
        text="Whoever the profile belongs to sees this email, and can stop sharing at any time."
      />
    </Screen>
  );
}
