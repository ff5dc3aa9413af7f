import { useState } from "react";

import { useProfileSession } from "@/hooks/useProfileSession";
import type { EditBase, FieldValues } from "@/lib/sync/optimistic/field-edits";

/** Returns `record` and the barn's revision as they were when the form opened. */
export function useEditBase(record?: FieldValues): EditBase {
  const session = useProfileSession();
  const [base] = useState(() => ({ record, revision: session.getRevision() }));
  return base;
}
