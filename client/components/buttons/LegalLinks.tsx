import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { PRIVACY_POLICY_URL, TERMS_URL } from "@/constants/configuration";
import { SIZES } from "@/constants/theme";
import { useOpenWebPage } from "@/hooks/useOpenWebPage";

/** The links that the stores require beside a sign-up or a purchase. */
export function LegalLinks(): ReactNode {
  const openWebPage = useOpenWebPage();

  function renderLink(label: string, url: string | undefined): ReactNode {
    if (!url) return null;
    return (
      <Touchable
        role="link"
        minHeight={SIZES.touchTarget}
        justifyContent="center"
        paddingHorizontal="m"
        onPress={() => openWebPage.run(url)}
      >
        <Text variant="secondary" textDecorationLine="underline">
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <Box flexDirection="row" flexWrap="wrap" justifyContent="center">
        {renderLink("Privacy policy", PRIVACY_POLICY_URL)}
        {renderLink("Terms of use", TERMS_URL)}
      </Box>
      <ErrorBanner message={openWebPage.errorMessage} />
    </>
  );
}
