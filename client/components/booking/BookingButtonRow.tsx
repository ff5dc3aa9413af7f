import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Button } from "@/components/buttons/Button";
import { useOpenTab } from "@/hooks/useOpenRoute";
import type { BookingPrefill } from "@/types/routes";

/** A prefill of null hides its button. */
interface BookingButtonRowProps {
  lessonPrefill: BookingPrefill | null;
  trainingPrefill: BookingPrefill | null;
}

export function BookingButtonRow({
  lessonPrefill,
  trainingPrefill,
}: BookingButtonRowProps): ReactNode {
  const openTab = useOpenTab();
  return (
    <Box flexDirection="row" gap="s">
      {trainingPrefill && (
        <Box flex={1}>
          <Button
            label="Book training"
            variant={lessonPrefill ? "tinted" : "primary"}
            onPress={() => openTab({ screen: "Training", params: trainingPrefill })}
          />
        </Box>
      )}
      {lessonPrefill && (
        <Box flex={1}>
          <Button
            label="Book lesson"
            onPress={() => openTab({ screen: "Lesson", params: lessonPrefill })}
          />
        </Box>
      )}
    </Box>
  );
}
