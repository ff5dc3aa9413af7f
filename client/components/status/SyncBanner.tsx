import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useDebounce } from "use-debounce";

import { Banner } from "@/components/messages/Banner";
import { useProfileSession, useProfileState } from "@/hooks/useProfileSession";
import { useDeviceState } from "@/hooks/useRuntime";
import { formatCount } from "@/lib/core/text";
import { listUnsentMutations } from "@/lib/sync/queue";

// A usual push ends sooner, so that a save does not make the banner flash.
const SLOW_PUSH_MS = 2000;

/** With `hasQueueLink`, it counts the changes that the server has not confirmed, and opens them. */
export function SyncBanner({ hasQueueLink = true }: { hasQueueLink?: boolean }): ReactNode {
  const navigation = useNavigation();
  const session = useProfileSession();
  const isOnline = useDeviceState((state) => state.isOnline);
  const syncStatus = useProfileState((state) => state.syncStatus);
  const isQueueBlocked = useProfileState(({ deviceProfile }) => deviceProfile.isQueueBlocked);
  const unsentCount = useProfileState(({ queue }) => listUnsentMutations(queue).length);
  const [isPushSlow] = useDebounce(unsentCount > 0, SLOW_PUSH_MS);
  const unsentText = `${formatCount(unsentCount, "change is", "changes are")} waiting.`;
  const queueLink =
    hasQueueLink && unsentCount > 0
      ? { label: "View", onPress: () => navigation.navigate("UnsavedChanges") }
      : undefined;
  const unsentBanner = queueLink && (
    <Banner tone="neutral" icon="cloud-upload-outline" message={unsentText} action={queueLink} />
  );
  if (!isOnline) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        message={`No signal. ${queueLink ? unsentText : "We’ll send your changes later."}`}
        action={queueLink}
      />
    );
  }
  switch (syncStatus) {
    case "failed":
      return (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={`Can’t reach Tackboard. ${queueLink ? unsentText : "We’ll keep trying."}`}
          action={queueLink ?? { label: "Retry", onPress: () => void session.requestSync() }}
        />
      );
    case "signedOut":
      return (
        <>
          <Banner
            tone="warning"
            icon="log-in-outline"
            message="You’re signed out. Your changes are safe on this phone."
            action={{
              label: "Sign in",
              onPress: () => navigation.navigate("Email", { purpose: "signIn" }),
            }}
          />
          {unsentBanner}
        </>
      );
    case "ok":
      // `UnsavedChangesBanner` counts a blocked queue.
      return isPushSlow && !isQueueBlocked && unsentBanner;
  }
}
