import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { Divider } from "@/components/base/Divider";
import { CancellationSheet } from "@/components/booking/CancellationSheet";
import { TextButton } from "@/components/buttons/TextButton";
import { AgendaCard } from "@/components/schedule/AgendaCard";
import { useCanWrite } from "@/hooks/usePermissions";
import type { ScheduleProblem } from "@/lib/bookings/problems";
import { FixButton } from "@/screens/problems/FixButton";

interface ProblemCardProps {
  problem: ScheduleProblem;
  onKeep: () => void;
}

export function ProblemCard({ problem, onKeep }: ProblemCardProps): ReactNode {
  const hasWriteAccess = useCanWrite();
  const [isCancelling, setIsCancelling] = useState(false);
  const footer = hasWriteAccess && (
    <>
      <Divider />
      <Box flexDirection="row" flexWrap="wrap" columnGap="xl" paddingHorizontal="l">
        <Box flexGrow={1} alignItems="flex-start">
          <FixButton problem={problem} />
        </Box>
        <TextButton label="Cancel" tone="danger" onPress={() => setIsCancelling(true)} />
        <TextButton label="Keep" tone="neutral" onPress={onKeep} />
      </Box>
    </>
  );
  return (
    <>
      <AgendaCard item={problem.item} lead="time" footer={footer} />
      {isCancelling && (
        <CancellationSheet occurrence={problem.item} onClose={() => setIsCancelling(false)} />
      )}
    </>
  );
}
