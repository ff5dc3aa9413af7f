import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { type SaveResult, useReviewedSave } from "@/components/booking/useReviewedSave";
import { Button } from "@/components/buttons/Button";
import { RidersToCallBanner } from "@/components/contacts/RidersToCall";
import { Screen } from "@/components/layout/Screen";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { AccessBanner } from "@/components/status/AccessBanner";
import { useDiscardGuard } from "@/hooks/forms/useDiscardGuard";
import { useAction } from "@/hooks/useAction";
import { SavedBanner } from "@/screens/availability/editor/SavedBanner";
import type { DraftState } from "@/screens/availability/editor/useDrafts";

interface EditorScreenProps {
  title: string;
  subtitle: string;
  saveLabel: string;
  draftState: DraftState;
  children: ReactNode;
}

/** The frame of an editor: its banners, its save button and the review of affected bookings. */
export function EditorScreen({
  saveLabel,
  draftState: { drafts, clearDrafts },
  children,
  ...headerProps
}: EditorScreenProps): ReactNode {
  const navigation = useNavigation();
  const [lastSave, setLastSave] = useState<SaveResult>();
  const { saveDrafts, reviewSheet } = useReviewedSave((result) => {
    clearDrafts();
    setLastSave(result);
  });
  const { run: save, isPending, errorMessage } = useAction(() => saveDrafts(drafts));
  const hasEdits = drafts.length > 0;
  useDiscardGuard(hasEdits);

  const footer =
    lastSave && !hasEdits ? (
      <>
        <SavedBanner {...lastSave} />
        <RidersToCallBanner />
        <Button label="Done" onPress={navigation.goBack} />
      </>
    ) : (
      <>
        <ErrorBanner message={errorMessage && `Not saved. ${errorMessage}`} />
        <Button label={saveLabel} isPending={isPending} onPress={save} />
      </>
    );
  return (
    <Screen {...headerProps} footer={footer}>
      <AccessBanner />
      {children}
      {reviewSheet}
    </Screen>
  );
}
