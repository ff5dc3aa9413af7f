import type { ReactNode } from "react";

import { TabScreen } from "@/components/layout/TabScreen";

export function BookLessonScreen(): ReactNode {
  return <TabScreen title="Book lesson">{null}</TabScreen>;
}
