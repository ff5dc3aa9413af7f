import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { DISCARD_CONFIRMATION } from "@/constants/confirmations";
import { useRuntime } from "@/hooks/useRuntime";

/** Returns a function that runs `discard`, after asking if there are unsaved edits. */
export function useConfirmDiscard(hasEdits: boolean): (discard: () => void) => Promise<void> {
  const { services, store } = useRuntime();

  useEffect(() => {
    if (!hasEdits) return;
    const addToCount = (increment: number): void =>
      store.setState(({ editedFormCount }) => ({ editedFormCount: editedFormCount + increment }));
    addToCount(1);
    return () => addToCount(-1);
  }, [hasEdits, store]);

  return async (discard) => {
    if (!hasEdits || (await services.confirmAction(DISCARD_CONFIRMATION))) discard();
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
