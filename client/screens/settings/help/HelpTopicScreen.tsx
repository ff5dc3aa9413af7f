import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { Screen } from "@/components/layout/Screen";
import { Text } from "@/components/Text";
import type { ScreenProps } from "@/navigation/stack";
import { HELP_TOPICS } from "@/screens/settings/help/help-topics";

export function HelpTopicScreen({ route }: ScreenProps<"HelpTopic">): ReactNode {
  const { title, summary, icon, tone, entries } = HELP_TOPICS[route.params.topicId];
  return (
    <Screen title={title} subtitle="Help">
      <Banner tone={tone} icon={icon} message={summary} />
      {entries.map(({ question, answer }) => (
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
