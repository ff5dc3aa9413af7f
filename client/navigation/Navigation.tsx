import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import type { ReactNode } from "react";

import { OverlayHost } from "@/components/layout/OverlayHost";
import { ProfileSessionContext } from "@/contexts/ProfileSessionContext";
import { QueryProvider } from "@/contexts/QueryProvider";
import { useColors } from "@/hooks/layout/useColors";
import { useDeviceState } from "@/hooks/useRuntime";
import { AppStack } from "@/navigation/AppStack";
import { navigationRef } from "@/services/navigation-ref";

/** Remounts for each activation, so that no screen outlives the profile that it was opened for. */
export function Navigation(): ReactNode {
  const activation = useDeviceState((state) => state.activation);
  const colors = useColors();
  return (
    <ProfileSessionContext key={activation?.id} value={activation?.session ?? null}>
      <NavigationContainer
        ref={navigationRef}
        theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }}
        initialState={activation ? { routes: [{ name: "Tabs" }, ...activation.routes] } : undefined}
      >
        <QueryProvider>
          <OverlayHost>
            <AppStack />
          </OverlayHost>
        </QueryProvider>
      </NavigationContainer>
    </ProfileSessionContext>
  );
}
