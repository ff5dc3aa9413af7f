import type { ReactNode } from "react";

import { TabScreen } from "@/components/layout/TabScreen";

export function HomeScreen(): ReactNode {
  return <TabScreen title="Home">{null}</TabScreen>;
}
