import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm, useFormState } from "react-hook-form";

import { Text } from "@/components/base/Text";
import { SubmitFooter } from "@/components/forms/SubmitFooter";
import { IconTile } from "@/components/images/IconTile";
import { Screen } from "@/components/layout/Screen";
import { ListingFields } from "@/components/listing/ListingFields";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useDiscardGuard } from "@/hooks/forms/useDiscardGuard";
import { useFormSubmit } from "@/hooks/forms/useFormSubmit";
import { useRetriedCreation } from "@/hooks/forms/useRetriedCreation";
import { useRuntime } from "@/hooks/useRuntime";
import { buildListing, buildListingValues, LISTING_SCHEMA } from "@/lib/barns/listing-form";
import { OwnBarnsSheet } from "@/screens/onboarding/OwnBarnsSheet";
import { useBuiltInCategories } from "@/screens/onboarding/useBuiltInCategories";
import { createBarn } from "@/services/api/sign-up";
import { generateId } from "@/services/ids";
import { PHONE_TIME_ZONE } from "@/services/locale";
import { activateNewProfile } from "@/services/profile-import";
import type { ScreenProps } from "@/types/routes";

export function CreateBarnScreen({ navigation, route }: ScreenProps<"CreateBarn">): ReactNode {
  const { accountId, email } = route.params;
  const runtime = useRuntime();
  const { data: categories = [], isError, refetch } = useBuiltInCategories();
  const [barnId] = useState(generateId);
  const form = useForm({
    resolver: zodResolver(LISTING_SCHEMA),
    defaultValues: buildListingValues({ timeZone: PHONE_TIME_ZONE }),
  });
  const { control } = form;
  useDiscardGuard(useFormState({ control }).isDirty);

  const runCreation = useRetriedCreation();
  const submission = useFormSubmit(form, (values) => {
    const listing = buildListing(values, categories);
    return runCreation({
      async createRecord() {
        const api = runtime.accounts.createAccountApi(accountId);
        const { profile } = await createBarn(api, { id: barnId, ...listing });
        await activateNewProfile(runtime, accountId, profile.id);
        return runtime.findSession(profile.id);
      },
      drafts: [{ type: "saveBarn", payload: listing }],
    });
  });

  return (
    <Screen
      title="Create your barn"
      subtitle="30-day free trial"
      footer={<SubmitFooter label="Create barn" control={control} submit={submission} />}
    >
      {isError && (
        <ErrorBanner message="The suggested categories didn’t load." onRetry={() => refetch()} />
      )}
      <ListingFields control={control} categories={categories} />
      <RowGroup>
        <ListRow
          title="Owner’s email"
          subtitle={email}
          leading={<IconTile icon="mail-outline" tone="neutral" />}
          onPress={() => navigation.navigate("Email", { purpose: "createBarn" })}
        />
      </RowGroup>
      <Text variant="secondary">
        During your free trial, the barn stays off the public list. Trainers and clients join with a
        code that you give them.
      </Text>
      <OwnBarnsSheet key={accountId} accountId={accountId} />
    </Screen>
  );
}
