import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";

export function Divider(): ReactNode {
  return <Box height={1} marginHorizontal="l" backgroundColor="border" />;
}
