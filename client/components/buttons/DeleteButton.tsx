import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Button } from "@/components/buttons/Button";
import type { LabelledAction } from "@/components/buttons/TextButton";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import type { Action } from "@/hooks/useAction";

interface DeleteButtonProps extends LabelledAction {
  status: Pick<Action, "isPending" | "errorMessage">;
}

/** Ends the screen of a record that can be deleted. */
export function DeleteButton({ status, ...buttonProps }: DeleteButtonProps): ReactNode {
  return (
    <Box marginTop="m" gap="s">
      <ErrorBanner message={status.errorMessage} />
      <Button {...buttonProps} variant="danger" icon="trash-outline" isPending={status.isPending} />
    </Box>
  );
}
