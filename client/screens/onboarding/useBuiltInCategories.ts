import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useRuntime } from "@/hooks/useRuntime";
import { fetchBuiltInCategories } from "@/services/api/sign-up";
import type { CategoryRecord } from "@/types/api.generated";

export function useBuiltInCategories(): UseQueryResult<CategoryRecord[]> {
  const { publicApi } = useRuntime().accounts;
  return useQuery({ queryKey: ["categories"], queryFn: () => fetchBuiltInCategories(publicApi) });
}
