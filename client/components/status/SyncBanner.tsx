import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Banner } from "@/components/messages/Banner";
import { useProfileSession, useProfileState } from "@/hooks/useProfileSession";
import { useDeviceState } from "@/hooks/useRuntime";

export function SyncBanner(): ReactNode {
  const navigation = useNavigation();
  const session = useProfileSession();
  const isOnline = useDeviceState((state) => state.isOnline);
  const syncStatus = useProfileState((state) => state.syncStatus);
  if (!isOnline) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        message="No signal. We’ll send your changes later."
      />
    );
  }
  switch (syncStatus) {
    case "failed":
      return (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message="Can’t reach Tackboard. We’ll keep trying."
          action={{ label: "Retry", onPress: () => void session.requestSync() }}
        />
      );
    case "signedOut":
      return (
        <Banner
          tone="warning"
          icon="log-in-outline"
          message="You’re signed out. Your changes are safe on this phone."
          action={{
            label: "Sign in",
            onPress: () => navigation.navigate("Email", { purpose: "signIn" }),
          }}
        />
      );
    case "ok":
      return null;
  }
}
