import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { NoteCard } from "@/components/NoteCard";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { useBarnTime } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useProfileSession";
import { listCurrentPeriods } from "@/lib/availability/hours";
import { formatDateRange } from "@/lib/format/dates";
import { LOAD_TONES } from "@/screens/horses/workload/load-tones";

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
