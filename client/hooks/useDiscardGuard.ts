import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useServices } from "@/hooks/useRuntime";

/** Returns a function that runs `discard`, after asking if there are unsaved edits. */
export function useConfirmDiscard(hasEdits: boolean): (discard: () => void) => Promise<void> {
  const { confirmAction } = useServices();
  return async (discard) => {
    const isConfirmed =
      !hasEdits ||
      (await confirmAction({
        title: "Discard your changes?",
        message: "They haven’t been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
      }));
    if (isConfirmed) discard();
  };
}

/**
 * Asks before the user leaves a screen with unsaved edits. After a save, leave through the returned
 * function, which goes back, or runs `navigate`, without asking.
 */
export function useDiscardGuard(hasEdits: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard(hasEdits);
  const isSavedRef = useRef(false);

  usePreventRemove(hasEdits, ({ data }) => {
    const proceed = (): void => navigation.dispatch(data.action);
    if (isSavedRef.current) proceed();
    else void confirmDiscard(proceed);
  });

  return (navigate) => {
    isSavedRef.current = true;
    (navigate ?? navigation.goBack)();
  };
}
