import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import { Sheet } from "@/components/layout/Sheet";
import { BarnCover, COVER_ASPECT_RATIO } from "@/components/listing/BarnCover";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { usePhotoActions } from "@/hooks/usePhotoActions";
import { useRecords } from "@/hooks/useProfileSession";

/** Positioned in the corner of the barn's cover. */
export function CoverPhotoButton(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Box position="absolute" top={0} right={0} padding="s">
      <IconButton
        icon="camera-outline"
        label="Change cover photo"
        backgroundColor="card"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CoverPhotoSheet onClose={() => setIsSheetOpen(false)} />}
    </Box>
  );
}

function CoverPhotoSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { barn } = useRecords();
  const { choosePhoto, removePhoto, isPending, errorMessage } = usePhotoActions(
    "/barn/cover-photo",
    COVER_ASPECT_RATIO,
  );
  const footer = (
    <>
      <ErrorBanner message={errorMessage} />
      <Button
        label="Choose a photo"
        icon="image-outline"
        isPending={isPending}
        onPress={choosePhoto}
      />
      {barn.coverPhotoId !== null && (
        <Button label="Remove photo" variant="danger" onPress={removePhoto} />
      )}
    </>
  );
  return (
    <Sheet title="Cover photo" onClose={onClose} footer={footer}>
      <Card padding="none">
        <BarnCover barn={barn} />
        <Text variant="secondary" padding="l">
          Your members see it. Once the barn is listed, so does anyone who looks for a barn.
        </Text>
      </Card>
    </Sheet>
  );
}
