import type { ReactNode } from "react";

import { TabScreen } from "@/components/layout/TabScreen";

export function NetworkScreen(): ReactNode {
  return <TabScreen title="Network">{null}</TabScreen>;
}
