import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Button } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { IconNote } from "@/components/messages/IconNote";
import { usePhotoActions } from "@/hooks/usePhotoActions";
import { useDeviceState } from "@/hooks/useRuntime";
import type { HorseRecord } from "@/types/api.generated";

const AVATAR_ASPECT_RATIO = 1;

export function PhotoControls({ horse }: { horse: HorseRecord }): ReactNode {
  const isOnline = useDeviceState((state) => state.isOnline);
  const { choosePhoto, removePhoto, isPending, errorMessage } = usePhotoActions(
    `/horses/${horse.id}/photo`,
    AVATAR_ASPECT_RATIO,
  );
  const hasPhoto = horse.photoId !== null;
  return (
    <Box paddingHorizontal="l" paddingBottom="l" gap="s">
      <ErrorBanner message={errorMessage} />
      <Box flexDirection="row" alignItems="center" gap="s">
        <Box flex={1}>
          <Button
            label={hasPhoto ? "Change photo" : "Add a photo"}
            variant="tinted"
            icon="camera-outline"
            isDisabled={!isOnline}
            isPending={isPending}
            onPress={choosePhoto}
          />
        </Box>
        {hasPhoto && (
          <IconButton
            icon="trash-outline"
            label="Remove photo"
            color="danger"
            isDisabled={!isOnline || isPending}
            onPress={removePhoto}
          />
        )}
      </Box>
      {!isOnline && (
        <IconNote icon="cloud-offline-outline" text="You need signal to change photos." />
      )}
    </Box>
  );
}
