import type { ReactNode } from "react";

import { Text } from "@/components/base/Text";

export function ListHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="section" paddingTop="m">
      {title}
    </Text>
  );
}
