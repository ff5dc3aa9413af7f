import type { ReactNode } from "react";

import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { Screen } from "@/components/layout/Screen";
import { Banner } from "@/components/messages/Banner";
import { useRecords } from "@/hooks/useProfileSession";
import { HELP_TOPICS } from "@/screens/settings/help/help-topics";
import type { ScreenProps } from "@/types/routes";

export function HelpTopicScreen({ route }: ScreenProps<"HelpTopic">): ReactNode {
  const { title, summary, icon, tone, entries } = HELP_TOPICS[route.params.topicId];
  const records = useRecords();
  const relevantEntries = entries.filter(({ isRelevant }) => !isRelevant || isRelevant(records));
  return (
    <Screen title={title} subtitle="Help">
      <Banner tone={tone} icon={icon} message={summary} />
      {relevantEntries.map(({ question, answer }) => (
        <Card key={question} gap="s">
          <Text role="heading" variant="section">
            {question}
          </Text>
          <Text color="secondaryText">{answer}</Text>
        </Card>
      ))}
    </Screen>
  );
}
