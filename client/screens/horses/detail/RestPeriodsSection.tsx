import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { NoteCard } from "@/components/messages/NoteCard";
import { useBarnTime } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useProfileSession";
import { listCurrentPeriods } from "@/lib/availability/hours";
import { LOAD_TONES } from "@/screens/horses/workload/load-tones";
import { formatDateRange } from "@/services/locale";

interface RestPeriodsSectionProps {
  horseId: string;
  canEdit: boolean;
}

export function RestPeriodsSection({ horseId, canEdit }: RestPeriodsSectionProps): ReactNode {
  const navigation = useNavigation();
  const now = useBarnTime();
  const periods = listCurrentPeriods(useRecords().horseRestPeriods, now.date).filter(
    (period) => period.horseId === horseId,
  );
  const openEditor = (restPeriodId?: string): void =>
    navigation.navigate("EditRestPeriod", { horseId, restPeriodId });
  return (
    <Section
      title="Rest"
      action={canEdit ? { label: "Add rest days", onPress: openEditor } : undefined}
    >
      {periods.length === 0 ? (
        <NoteCard message="No rest planned." />
      ) : (
        <RowGroup>
          {periods.map(({ id, startDate, endDate, reason }) => (
            <ListRow
              key={id}
              title={formatDateRange(startDate, endDate)}
              subtitle={reason}
              leading={<IconTile icon="moon-outline" tone={LOAD_TONES.resting} />}
              onPress={canEdit ? () => openEditor(id) : undefined}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
