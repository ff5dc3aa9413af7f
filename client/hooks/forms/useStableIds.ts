import { memoize } from "es-toolkit/function/memoize";
import { useState } from "react";

import { generateId } from "@/services/ids";

/** Returns a function that gives one new id for each key, so that a retry creates nothing twice. */
export function useStableIds(): (key: string) => string {
  const [getId] = useState(() => memoize<(key: string) => string>(() => generateId()));
  return getId;
}
