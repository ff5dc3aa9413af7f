import type { ReactNode } from "react";

import { LegalLinks } from "@/components/buttons/LegalLinks";
import { IconTile } from "@/components/images/IconTile";
import { Screen } from "@/components/layout/Screen";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { HELP_TOPICS } from "@/screens/settings/help/help-topics";
import { SupportRow } from "@/screens/settings/help/SupportRow";
import type { HelpTopicId, ScreenProps } from "@/types/routes";

const SECTIONS: { title: string; topicIds: HelpTopicId[] }[] = [
  { title: "Guides", topicIds: ["riders", "trainers", "barnOwners", "tools"] },
  { title: "Good to know", topicIds: ["offline", "subscriptions", "privacy"] },
];

export function HelpScreen({ navigation }: ScreenProps<"Help">): ReactNode {
  function renderTopicRow(topicId: HelpTopicId): ReactNode {
    const { title, summary, icon, tone } = HELP_TOPICS[topicId];
    return (
      <ListRow
        key={topicId}
        title={title}
        subtitle={summary}
        leading={<IconTile icon={icon} tone={tone} />}
        onPress={() => navigation.navigate("HelpTopic", { topicId })}
      />
    );
  }

  return (
    <Screen title="Help" subtitle="Answers that need no signal">
      {SECTIONS.map(({ title, topicIds }) => (
        <Section key={title} title={title}>
          <RowGroup>{topicIds.map(renderTopicRow)}</RowGroup>
        </Section>
      ))}
      <SupportRow />
      <LegalLinks />
    </Screen>
  );
}
