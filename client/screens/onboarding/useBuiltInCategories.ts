import { useEffect, useEffectEvent, useState } from "react";

import { type Action, useAction } from "@/hooks/useAction";
import { useRuntime } from "@/hooks/useRuntime";
import { fetchBuiltInCategories } from "@/services/api/sign-up";
import type { CategoryRecord } from "@/types/api.generated";

/** Fetches the categories on mount; `load` holds that request's failure and repeats it. */
export function useBuiltInCategories(): { categories: CategoryRecord[]; load: Action } {
  const { accounts } = useRuntime();
  const [categories, setCategories] = useState<CategoryRecord[]>([]);
  const load = useAction(() => fetchBuiltInCategories(accounts.publicApi).then(setCategories));
  const loadOnMount = useEffectEvent(load.run);
  useEffect(() => loadOnMount(), []);
  return { categories, load };
}
