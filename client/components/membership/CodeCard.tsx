import type { ReactNode } from "react";

import { BrandGradient } from "@/components/base/BrandGradient";
import { Text } from "@/components/base/Text";

// A longer code would not fit a narrow phone in the large type.
const MAX_LARGE_CODE_LENGTH = 7;
const LARGE_TYPE = { fontSize: 40, lineHeight: 52, letterSpacing: 4 };

interface CodeCardProps {
  label: string;
  code: string;
}

/** Shows a code so that someone else can read it from this phone. */
export function CodeCard({ label, code }: CodeCardProps): ReactNode {
  return (
    <BrandGradient
      alignItems="center"
      paddingVertical="xl"
      paddingHorizontal="s"
      borderRadius="highlight"
    >
      <Text variant="label" color="onBrandSecondary" textAlign="center">
        {label}
      </Text>
      <Text
        selectable
        variant="display"
        color="onBrand"
        textAlign="center"
        letterSpacing={2}
        {...(code.length <= MAX_LARGE_CODE_LENGTH && LARGE_TYPE)}
      >
        {code}
      </Text>
    </BrandGradient>
  );
}
