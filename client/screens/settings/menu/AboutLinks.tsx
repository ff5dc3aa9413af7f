import type { ReactNode } from "react";

import { Icon } from "@/components/base/Icon";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { APP_VERSION, BUILD_NUMBER, STORE_URL, SUPPORT_EMAIL } from "@/constants/configuration";
import { useOpenWebPage } from "@/hooks/useOpenWebPage";
import { useProfile } from "@/hooks/useProfileSession";
import { useSupportEmail } from "@/hooks/useSupportEmail";

const EXTERNAL_LINK_ICON = <Icon name="open-outline" color="secondaryText" size={18} />;

export function AboutLinks(): ReactNode {
  const profile = useProfile();
  const openWebPage = useOpenWebPage();
  const support = useSupportEmail();
  const storeUrl = STORE_URL;
  const body = `\n\nProfile ID: ${profile.id}\nVersion: ${APP_VERSION} (${BUILD_NUMBER})\n`;
  return (
    <>
      <RowGroup>
        {support && (
          <ListRow
            title="Contact support"
            subtitle={SUPPORT_EMAIL}
            leading={<IconTile icon="mail-outline" tone="class" />}
            trailing={EXTERNAL_LINK_ICON}
            onPress={() => support.composeEmail("Tackboard support", body)}
          />
        )}
        {storeUrl ? (
          <ListRow
            title="Tackboard in the store"
            leading={<IconTile icon="star-outline" tone="warning" />}
            trailing={EXTERNAL_LINK_ICON}
            onPress={() => openWebPage.run(storeUrl)}
          />
        ) : null}
      </RowGroup>
      <ErrorBanner message={support?.errorMessage ?? openWebPage.errorMessage} />
    </>
  );
}
