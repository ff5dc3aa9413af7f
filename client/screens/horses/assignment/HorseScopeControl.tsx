import type { ComponentProps, ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { SeriesScopeControl } from "@/components/booking/SeriesScopeControl";

export function HorseScopeControl(props: ComponentProps<typeof SeriesScopeControl>): ReactNode {
  return (
    <Box gap="xs">
      <Text variant="label">If a ride repeats, pick its horse for</Text>
      <SeriesScopeControl {...props} />
    </Box>
  );
}
