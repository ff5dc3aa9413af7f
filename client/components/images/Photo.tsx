import { Image } from "expo-image";
import { type ReactNode, use } from "react";
import { StyleSheet } from "react-native";

import { Box } from "@/components/base/Box";
import { ProfileSessionContext } from "@/contexts/ProfileSessionContext";
import { useServices } from "@/hooks/useRuntime";

const FADE_DURATION_MS = 150;

interface PhotoProps {
  photoId: string | null;
  /** Read by screen readers. */
  label: string;
  /** Shown if there is no photo, and until it has loaded. */
  children: ReactNode;
}

/** Fills its parent with a photo from the server, which the disk cache keeps for offline use. */
export function Photo({ photoId, label, children }: PhotoProps): ReactNode {
  return (
    <Box width="100%" height="100%">
      {children}
      {photoId !== null && <ServerImage key={photoId} photoId={photoId} label={label} />}
    </Box>
  );
}

function ServerImage({ photoId, label }: { photoId: string; label: string }): ReactNode {
  const { apiUrl } = useServices();
  const headers = use(ProfileSessionContext)?.getHeaders();
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={{ uri: `${apiUrl}/photos/${photoId}`, headers, cacheKey: photoId }}
      cachePolicy="memory-disk"
      transition={FADE_DURATION_MS}
      style={StyleSheet.absoluteFill}
    />
  );
}
