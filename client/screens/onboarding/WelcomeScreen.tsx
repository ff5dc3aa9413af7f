import type { ReactNode } from "react";

import { IllustratedMessage } from "@/components/IllustratedMessage";

export function WelcomeScreen(): ReactNode {
  return <IllustratedMessage title="Tackboard" message="The barn whiteboard, in every pocket" />;
}
