import type { ReactNode } from "react";

import { OutcomeScreen } from "@/screens/network/OutcomeScreen";

export function MissingMemberScreen(): ReactNode {
  return (
    <OutcomeScreen
      screenTitle="Member"
      title="Not in this barn"
      message="This person isn’t a member any more."
    />
  );
}
