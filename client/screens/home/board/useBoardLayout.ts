import { useState } from "react";

import { useRuntime } from "@/hooks/useRuntime";
import type { BoardLayout } from "@/stores/device-store";

/** Starts from the phone's stored layout. A change shows at once, without waiting for SQLite. */
export function useBoardLayout(): [BoardLayout, (changes: Partial<BoardLayout>) => void] {
  const runtime = useRuntime();
  const [layout, setLayout] = useState(() => runtime.store.getState().preferences.boardLayout);

  function changeLayout(changes: Partial<BoardLayout>): void {
    const boardLayout = { ...layout, ...changes };
    setLayout(boardLayout);
    void runtime.updatePreferences({ boardLayout });
  }

  return [layout, changeLayout];
}
