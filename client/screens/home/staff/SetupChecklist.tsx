import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { IconName } from "@/components/base/Icon";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { JoinCodeButton } from "@/components/membership/JoinCodeButton";
import { StatusChip } from "@/components/messages/StatusChip";
import { useOpenTab } from "@/hooks/useOpenRoute";
import { useRecords } from "@/hooks/useProfileSession";
import { getSetupProgress } from "@/screens/home/staff/setup-progress";

export function SetupChecklist({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const records = useRecords();
  const { joinCode } = records.barn;
  const progress = getSetupProgress(records);
  return (
    <Section title="Set up your barn" action={{ label: "Hide", onPress: onDismiss }}>
      {joinCode ? <JoinCodeButton joinCode={joinCode} /> : null}
      <RowGroup>
        <SetupStep
          icon="ribbon-outline"
          title="Add a trainer"
          subtitle="Give them the code, or tap if you teach"
          isDone={progress.hasTrainer}
          onPress={() => navigation.navigate("AddOwnerTrainer")}
        />
        <SetupStep
          icon="person-add-outline"
          title="Add a client"
          subtitle="Give them the code, or tap to add one"
          isDone={progress.hasClient}
          onPress={() => navigation.navigate("AddRider")}
        />
        <SetupStep
          icon="people-outline"
          title="Assign your client a trainer"
          subtitle="Clients book with their own trainer"
          isDone={progress.hasAssignment}
          onPress={() => openTab({ screen: "Network" })}
        />
        <SetupStep
          icon="calendar-outline"
          title="Book the first lesson"
          subtitle="Or let your clients book for themselves"
          isDone={progress.hasBooking}
          onPress={() => openTab({ screen: "Lesson" })}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="time-outline" tone="neutral" />}
          title="Check your barn hours"
          subtitle="Lessons are booked inside them"
          onPress={() => navigation.navigate("BarnHours")}
        />
        <ListRow
          leading={<IconTile icon="location-outline" tone="neutral" />}
          title="Check your venues"
          subtitle="Add each arena and ring"
          onPress={() => navigation.navigate("Venues")}
        />
      </RowGroup>
    </Section>
  );
}

interface SetupStepProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isDone: boolean;
  onPress: () => void;
}

function SetupStep({ icon, isDone, ...rowProps }: SetupStepProps): ReactNode {
  if (!isDone) return <ListRow {...rowProps} leading={<IconTile icon={icon} />} />;
  return (
    <ListRow
      title={rowProps.title}
      titleColor="secondaryText"
      leading={<IconTile icon="checkmark" />}
      trailing={<StatusChip label="Done" tone="primary" />}
    />
  );
}
