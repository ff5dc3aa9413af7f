import type { ReactNode } from "react";

import { Button } from "@/components/buttons/Button";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useSupportEmail } from "@/hooks/useSupportEmail";
import type { BarnCard } from "@/types/api.generated";

/** Emails support the id that `tackboard unlist-barn` takes. */
export function ReportListingButton({ barn }: { barn: BarnCard }): ReactNode {
  const support = useSupportEmail();
  if (!support) return null;
  const body = `Barn: ${barn.name}\nBarn ID: ${barn.id}\n\nWhat’s wrong with this listing?\n`;
  return (
    <>
      <Button
        variant="plain"
        icon="flag-outline"
        label="Report this listing"
        onPress={() => support.composeEmail(`Report: ${barn.name}`, body)}
      />
      <ErrorBanner message={support.errorMessage} />
    </>
  );
}
