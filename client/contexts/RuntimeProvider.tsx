import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";

import { RuntimeContext } from "@/contexts/RuntimeContext";
import { startLifecycle } from "@/services/lifecycle";
import { createRuntime, type Runtime } from "@/services/runtime";
import type { Services } from "@/services/services";

interface RuntimeProviderProps {
  services: Services;
  children: ReactNode;
}

/** Opens the phone's data behind the splash screen, then renders `children`. */
export function RuntimeProvider({ services, children }: RuntimeProviderProps): ReactNode {
  const [runtime, setRuntime] = useState<Runtime>();
  const [startError, setStartError] = useState<Error>();

  useEffect(() => {
    void createRuntime(services).then(setRuntime, setStartError).finally(hideSplashScreen);
  }, [services]);
  useEffect(() => runtime && startLifecycle(runtime), [runtime]);

  if (startError) throw startError;
  return runtime && <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}
