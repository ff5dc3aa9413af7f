import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, use, useEffect, useState } from "react";

import { ProfileSessionContext } from "@/contexts/ProfileSessionContext";
import { createQueryClient, invalidateReplicaQueries } from "@/services/query-client";
import { hasSameEffects } from "@/stores/profile-store";

/** Each activation of a profile mounts its own, so no cached result reaches another profile. */
export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const session = use(ProfileSessionContext);
  const [queryClient] = useState(createQueryClient);
  useEffect(
    () =>
      session?.store.subscribe((state, previousState) => {
        if (hasSameEffects(state, previousState)) return;
        invalidateReplicaQueries(queryClient, session.profileId);
      }),
    [queryClient, session],
  );
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
