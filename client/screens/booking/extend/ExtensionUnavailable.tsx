import type { ReactNode } from "react";

import { UnavailableScreen } from "@/components/layout/UnavailableScreen";
import type { ExtensionBlocker } from "@/screens/booking/extend/extension";

const BLOCKER_MESSAGES: Record<ExtensionBlocker, string> = {
  openEnded: "It has no end date, so new weeks are added for you.",
  ended: "It has ended or is no longer yours. Start a new one instead.",
  horseDeleted: "Its horse has been deleted.",
  classEnds: "The class has no later dates yet. It has to be extended first.",
  trainerUnavailable: "You can’t book with its trainer any more. Start a new one, or ask the barn.",
  staffOnly: "These lessons aren’t the usual length, so ask your trainer to extend them.",
};

export function ExtensionUnavailable({ blocker }: { blocker: ExtensionBlocker }): ReactNode {
  return (
    <UnavailableScreen
      screenTitle="Add more weeks"
      title="This repeat can’t be extended"
      message={BLOCKER_MESSAGES[blocker]}
    />
  );
}
