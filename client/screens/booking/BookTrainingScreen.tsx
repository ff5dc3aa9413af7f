import type { ReactNode } from "react";

import { TabScreen } from "@/components/layout/TabScreen";

export function BookTrainingScreen(): ReactNode {
  return <TabScreen title="Book training">{null}</TabScreen>;
}
