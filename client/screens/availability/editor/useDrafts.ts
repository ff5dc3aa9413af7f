import { useState } from "react";

import { useRecords } from "@/hooks/useProfileSession";
import type { BarnRecords } from "@/lib/core/records";
import { previewDrafts } from "@/lib/sync/apply-mutations";
import { type EditorDraft, mergeDraft } from "@/screens/availability/editor/drafts";

export interface DraftState {
  drafts: EditorDraft[];
  /** The current records with `drafts` on top, so other phones' changes still show. */
  draftRecords: BarnRecords;
  stageDraft: (draft: EditorDraft) => void;
  clearDrafts: () => void;
}

/** Holds an editor's unsaved changes. A record that the user has not changed is never sent. */
export function useDrafts(): DraftState {
  const records = useRecords();
  const [drafts, setDrafts] = useState<EditorDraft[]>([]);
  return {
    drafts,
    draftRecords: previewDrafts(records, drafts),
    stageDraft: (draft) => setDrafts((current) => mergeDraft(records, current, draft)),
    clearDrafts: () => setDrafts([]),
  };
}
