import type { ReactNode } from "react";

import { Button } from "@/components/buttons/Button";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { STORE_URLS_BY_PHONE } from "@/constants/configuration";
import { useAction } from "@/hooks/useAction";
import { useRecords } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { buildInvitation } from "@/lib/barns/invitation";

interface ShareCodeButtonProps {
  joinCode: string;
}

export function ShareCodeButton({ joinCode }: ShareCodeButtonProps): ReactNode {
  const { barn } = useRecords();
  const { sharing } = useServices();
  const share = useAction(() =>
    sharing.shareText(buildInvitation(barn.name, joinCode, STORE_URLS_BY_PHONE)),
  );
  return (
    <>
      <ErrorBanner message={share.errorMessage} />
      <Button label="Share the code" icon="share-outline" onPress={share.run} />
    </>
  );
}
