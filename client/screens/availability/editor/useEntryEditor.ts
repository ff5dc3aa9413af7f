import { useState } from "react";

import type { EntryEditorProps } from "@/screens/availability/editor/EntrySheet";

interface EntryHandlers<Entry> {
  onApply: (entry: Entry, initialEntry: Entry) => void;
  onRemove: (initialEntry: Entry) => void;
}

interface EntryEditor<Entry> {
  addEntry: (initialEntry: Entry) => void;
  editEntry: (initialEntry: Entry) => void;
  /** Undefined while the sheet is closed. */
  sheetProps: EntryEditorProps<Entry> | undefined;
}

/** Tracks which entry of a list is open in a sheet, and closes the sheet after each action. */
export function useEntryEditor<Entry>({
  onApply,
  onRemove,
}: EntryHandlers<Entry>): EntryEditor<Entry> {
  const [selection, setSelection] = useState<{ initialEntry: Entry; isNew: boolean }>();
  const closeSheet = (): void => setSelection(undefined);

  function removeEntry(initialEntry: Entry): void {
    closeSheet();
    onRemove(initialEntry);
  }

  return {
    addEntry: (initialEntry) => setSelection({ initialEntry, isNew: true }),
    editEntry: (initialEntry) => setSelection({ initialEntry, isNew: false }),
    sheetProps: selection && {
      initialEntry: selection.initialEntry,
      onApply: (entry) => {
        closeSheet();
        onApply(entry, selection.initialEntry);
      },
      onRemove: selection.isNew ? undefined : () => removeEntry(selection.initialEntry),
      onClose: closeSheet,
    },
  };
}
