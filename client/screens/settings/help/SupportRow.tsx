import type { ReactNode } from "react";

import { Icon } from "@/components/base/Icon";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { APP_VERSION, BUILD_NUMBER, SUPPORT_EMAIL } from "@/constants/configuration";
import { useProfile } from "@/hooks/useProfileSession";
import { useSupportEmail } from "@/hooks/useSupportEmail";

export function SupportRow(): ReactNode {
  const profile = useProfile();
  const support = useSupportEmail();
  if (!support) return null;

  const body = `\n\nProfile ID: ${profile.id}\nVersion: ${APP_VERSION} (${BUILD_NUMBER})\n`;
  return (
    <>
      <RowGroup>
        <ListRow
          title="Contact support"
          subtitle={SUPPORT_EMAIL}
          leading={<IconTile icon="mail-outline" tone="class" />}
          trailing={<Icon name="open-outline" color="secondaryText" size={18} />}
          onPress={() => support.composeEmail("Tackboard support", body)}
        />
      </RowGroup>
      <ErrorBanner message={support.errorMessage} />
    </>
  );
}
