import { type ReactNode, use, useState } from "react";
import { ScrollView } from "react-native";
import { useStore } from "zustand";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { LegalLinks } from "@/components/buttons/LegalLinks";
import { IconTile } from "@/components/images/IconTile";
import { CENTERED_COLUMN } from "@/components/layout/ScreenBody";
import { ListRow } from "@/components/lists/ListRow";
import { Banner } from "@/components/messages/Banner";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { DeletedProfileBanners } from "@/components/status/DeletedProfileBanners";
import { LIGHT_THEME } from "@/constants/theme";
import { ProfileSessionContext } from "@/contexts/ProfileSessionContext";
import { useAccountDeletion } from "@/hooks/accounts/useAccountDeletion";
import { useBottomInset } from "@/hooks/layout/useBottomInset";
import { useRuntime } from "@/hooks/useRuntime";
import { NEXT_ROUTE_NAMES } from "@/screens/onboarding/email/next-routes";
import { WelcomeHero } from "@/screens/onboarding/WelcomeHero";
import type { ScreenProps } from "@/types/routes";

const SHEET_OVERLAP = LIGHT_THEME.borderRadii.highlight;

export function WelcomeScreen({ navigation, route }: ScreenProps<"Welcome">): ReactNode {
  const { accounts } = useRuntime();
  // The parameters outlast a deletion of their account.
  const signedInAccount = useStore(accounts.store, (credentials) =>
    route.params && credentials[route.params.accountId] ? route.params : undefined,
  );
  const accountId = signedInAccount?.accountId;
  const session = use(ProfileSessionContext);
  const bottomInset = useBottomInset();
  const [isExpanded, setIsExpanded] = useState(false);

  function openWithVerifiedAccount(purpose: "createBarn" | "acceptInvitation"): void {
    const routeName = NEXT_ROUTE_NAMES[purpose];
    if (signedInAccount) return navigation.navigate(routeName, signedInAccount);
    if (!session || session.isSignedOut()) {
      return navigation.navigate("Email", { purpose });
    }
    const email = accounts.getEmail(session.accountId);
    if (email) return navigation.navigate(routeName, { accountId: session.accountId, email });
    navigation.navigate("Email", { purpose, anonymousAccountId: session.accountId });
  }

  return (
    <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
      <WelcomeHero />
      <Box
        borderTopLeftRadius="highlight"
        borderTopRightRadius="highlight"
        backgroundColor="page"
        style={{ marginTop: -SHEET_OVERLAP, paddingBottom: bottomInset }}
      >
        <Box {...CENTERED_COLUMN} padding="l" gap="m">
          <DeletedProfileBanners />
          {signedInAccount && (
            <Banner
              tone="primary"
              icon="checkmark-circle-outline"
              message={`Signed in as ${signedInAccount.email}. This account isn’t in a barn yet.`}
            />
          )}
          {route.params && !signedInAccount && (
            <Banner tone="neutral" icon="trash-outline" message="Your account has been deleted." />
          )}
          <Text role="heading" variant="section">
            How will you use it?
          </Text>
          <Card padding="none">
            <ListRow
              title="I ride or own a horse"
              subtitle="Book lessons and training"
              leading={<IconTile icon="calendar-outline" />}
              onPress={() => navigation.navigate("JoinBarn", { role: "client", accountId })}
            />
          </Card>
          <Card padding="none">
            <ListRow
              title="I’m a trainer"
              subtitle="Set your hours and limits"
              leading={<IconTile icon="ribbon-outline" tone="training" />}
              onPress={() => navigation.navigate("JoinBarn", { role: "trainer", accountId })}
            />
          </Card>
          <Card padding="none">
            <ListRow
              title="I run a barn"
              subtitle="30-day free trial"
              leading={<IconTile icon="home-outline" tone="class" />}
              onPress={() => openWithVerifiedAccount("createBarn")}
            />
          </Card>
          <Box>
            <Button
              variant="plain"
              label={signedInAccount ? "Sign in with another email" : "I already have an account"}
              onPress={() => navigation.navigate("Email", { purpose: "signIn" })}
            />
            {isExpanded ? (
              <Button
                variant="plain"
                label="Use a shared profile"
                onPress={() => openWithVerifiedAccount("acceptInvitation")}
              />
            ) : (
              <Button variant="plain" label="More options" onPress={() => setIsExpanded(true)} />
            )}
            <Text variant="secondary" textAlign="center">
              No ads. No feed. No tracking.
            </Text>
            <LegalLinks />
          </Box>
          {accountId !== undefined && <DeleteAccountButton accountId={accountId} />}
        </Box>
      </Box>
    </ScrollView>
  );
}

function DeleteAccountButton({ accountId }: { accountId: string }): ReactNode {
  const deletion = useAccountDeletion(accountId);
  return (
    <>
      <ErrorBanner message={deletion.errorMessage} />
      <Button
        variant="danger"
        label="Delete account"
        isPending={deletion.isPending}
        onPress={deletion.run}
      />
    </>
  );
}
