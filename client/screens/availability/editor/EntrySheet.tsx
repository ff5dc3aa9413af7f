import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Button } from "@/components/buttons/Button";
import { FieldError } from "@/components/forms/FieldError";
import { Sheet } from "@/components/layout/Sheet";

interface EntrySheetProps {
  title: string;
  /** What is wrong with the input. While it is set, the entry cannot be applied. */
  errorMessage: string | undefined;
  onApply: () => void;
  /** Undefined for a new entry. */
  onRemove: (() => void) | undefined;
  onClose: () => void;
  children: ReactNode;
}

/** The props of a sheet that edits one entry of a list. */
export interface EntryEditorProps<Entry> extends Pick<EntrySheetProps, "onRemove" | "onClose"> {
  initialEntry: Entry;
  onApply: (entry: Entry) => void;
}

export function EntrySheet({
  errorMessage,
  onApply,
  onRemove,
  ...sheetProps
}: EntrySheetProps): ReactNode {
  const footer = (
    <>
      <FieldError message={errorMessage} />
      <Box flexDirection="row" gap="s">
        {onRemove && (
          <Box flex={1}>
            <Button label="Remove" variant="danger" onPress={onRemove} />
          </Box>
        )}
        <Box flex={1}>
          <Button
            label={onRemove ? "Update" : "Add"}
            isDisabled={errorMessage !== undefined}
            onPress={onApply}
          />
        </Box>
      </Box>
    </>
  );
  return <Sheet {...sheetProps} footer={footer} />;
}
