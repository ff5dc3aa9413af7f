import type { ReactNode } from "react";

import { StaffOverview } from "@/screens/home/StaffOverview";

export function StaffHome(): ReactNode {
  return <StaffOverview />;
}
