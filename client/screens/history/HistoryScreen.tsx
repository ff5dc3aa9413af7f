import type { ReactNode } from "react";

import { TabScreen } from "@/components/layout/TabScreen";

export function HistoryScreen(): ReactNode {
  return <TabScreen title="History">{null}</TabScreen>;
}
