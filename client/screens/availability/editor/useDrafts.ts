import { useState } from "react";

import { useEditBase } from "@/hooks/forms/useEditBase";
import { useRecords } from "@/hooks/useProfileSession";
import type { BarnRecords } from "@/lib/core/records";
import { previewDrafts } from "@/lib/sync/optimistic/apply-mutations";
import type { FieldValues } from "@/lib/sync/optimistic/field-edits";
import { type EditorDraft, mergeDraft } from "@/screens/availability/editor/drafts";

export interface DraftState {
  drafts: EditorDraft[];
  /** The current records with `drafts` on top, so other phones' changes still show. */
  draftRecords: BarnRecords;
  /** `draft` has all of a record's values; a sheet also passes the entry that it opened with. */
  stageDraft: (draft: EditorDraft, openedEntry?: FieldValues) => void;
  clearDrafts: () => void;
}

/** Holds an editor's unsaved changes. A field that the user has not changed is never sent. */
export function useDrafts(): DraftState {
  const records = useRecords();
  const { revision } = useEditBase();
  const [drafts, setDrafts] = useState<EditorDraft[]>([]);
  return {
    drafts,
    draftRecords: previewDrafts(records, drafts),
    stageDraft: (draft, record) =>
      setDrafts((current) => mergeDraft(records, current, draft, { record, revision })),
    clearDrafts: () => setDrafts([]),
  };
}
