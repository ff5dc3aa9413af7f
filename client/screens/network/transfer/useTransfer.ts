import { useState } from "react";

import type { ConfirmationRequest } from "@/constants/confirmations";
import { type Action, useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { hasErrorCode } from "@/lib/core/api-error";
import type { ApiClient } from "@/services/api/client";
import type { BookingConflict } from "@/types/api.generated";

interface TransferOptions {
  confirmation: ConfirmationRequest;
  sendRequest: (api: ApiClient) => Promise<void>;
}

interface TransferAction extends Action<[TransferOptions]> {
  /** The other profile of a link, or the replacement of a removed trainer. */
  counterpartId: string | null;
  selectCounterpart: (profileId: string | null) => void;
  /** Why the server refused the last attempt with this counterpart. */
  conflicts: BookingConflict[];
}

/** Confirms and sends a link or a removal, either of which is refused if it would double-book. */
export function useTransfer(initialCounterpartId: string | null = null): TransferAction {
  const session = useProfileSession();
  const { confirmAction } = useServices();
  const [counterpartId, setCounterpartId] = useState(initialCounterpartId);
  const [conflicts, setConflicts] = useState<BookingConflict[]>([]);

  function storeConflicts(error: unknown): void {
    if (!hasErrorCode(error, "booking_conflict")) throw error;
    setConflicts(error.conflicts);
  }

  const action = useAction(async ({ confirmation, sendRequest }: TransferOptions) => {
    if (!(await confirmAction(confirmation))) return;
    setConflicts([]);
    await sendRequest(session.api).catch(storeConflicts);
    await session.requestSync();
  });

  function selectCounterpart(profileId: string | null): void {
    setCounterpartId(profileId);
    setConflicts([]);
  }

  const conflictMessage =
    conflicts.length > 0
      ? "That would double-book. Move or cancel what’s listed, then try again."
      : undefined;
  return {
    ...action,
    errorMessage: action.errorMessage ?? conflictMessage,
    counterpartId,
    selectCounterpart,
    conflicts,
  };
}
