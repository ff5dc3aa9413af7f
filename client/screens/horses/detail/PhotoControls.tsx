import type { ReactNode } from "react";

import { Box } from "@/components/Box";
import { Button } from "@/components/Button";
import { ErrorBanner } from "@/components/ErrorBanner";
import { IconButton } from "@/components/IconButton";
import { IconNote } from "@/components/IconNote";
import { usePhotoActions } from "@/hooks/usePhotoActions";
import { useDeviceState } from "@/hooks/useRuntime";
import type { HorseRecord } from "@/services/api/types.generated";

export function PhotoControls({ horse }: { horse: HorseRecord }): ReactNode {
  const isOnline = useDeviceState((state) => state.isOnline);
  const { choosePhoto, removePhoto, isPending, errorMessage } = usePhotoActions(
    `/horses/${horse.id}/photo`,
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
