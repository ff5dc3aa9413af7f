import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { Chip } from "@/components/buttons/Chip";
import type { CancellationDecision } from "@/lib/bookings/cancellation";
import type { BookingRecord } from "@/types/api.generated";

const TITLE = "Whose decision was it?";

interface CancellationCauseChoiceProps {
  booking: BookingRecord;
  decision: CancellationDecision;
  onChange: (decision: CancellationDecision) => void;
}

export function CancellationCauseChoice({
  booking,
  decision,
  onChange,
}: CancellationCauseChoiceProps): ReactNode {
  const client = booking.kind === "training" ? "Horse owner’s" : "Rider’s";
  const options: { value: CancellationDecision; label: string }[] = [
    { value: "barn", label: "Barn’s" },
    { value: "riderInTime", label: `${client}, in time` },
    { value: "riderLate", label: `${client}, late` },
  ];
  return (
    <Box>
      <Text variant="label">{TITLE}</Text>
      <Box role="radiogroup" aria-label={TITLE} flexDirection="row" flexWrap="wrap" columnGap="s">
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === decision}
            onPress={() => onChange(value)}
          />
        ))}
      </Box>
    </Box>
  );
}
