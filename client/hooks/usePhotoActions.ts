import { type Action, useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { deletePhoto, type PhotoPath, uploadPhoto } from "@/services/api/photos";

interface PhotoActions extends Omit<Action, "run"> {
  /** Opens the phone's photo picker, and uploads the choice. */
  choosePhoto: () => void;
  /** Asks before it removes the photo. */
  removePhoto: () => void;
}

/** Changes the photo at `path`, one change at a time. Both actions need a connection. */
export function usePhotoActions(path: PhotoPath, aspectRatio: number): PhotoActions {
  const session = useProfileSession();
  const { pickPhoto, confirmAction } = useServices();
  const { run, ...status } = useAction((changePhoto: () => Promise<void>) => changePhoto());

  async function pickAndUploadPhoto(): Promise<void> {
    const form = await pickPhoto(aspectRatio);
    if (!form) return;
    await uploadPhoto(session.api, path, form);
    await session.requestSync();
  }

  async function confirmAndDeletePhoto(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Remove this photo?",
      message: "It disappears for everyone.",
      confirmLabel: "Remove",
      cancelLabel: "Keep",
    });
    if (!isConfirmed) return;
    await deletePhoto(session.api, path);
    await session.requestSync();
  }

  return {
    ...status,
    choosePhoto: () => run(pickAndUploadPhoto),
    removePhoto: () => run(confirmAndDeletePhoto),
  };
}
