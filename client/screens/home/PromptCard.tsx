import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import type { IconName } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { IconButton } from "@/components/buttons/IconButton";
import { IconTile } from "@/components/images/IconTile";
import { ROW_LAYOUT } from "@/components/lists/ListRow";

export interface Prompt {
  id: string;
  icon: IconName;
  title: string;
  message: string;
  onAccept: () => void;
}

interface PromptCardProps {
  prompt: Prompt;
  onDismiss: () => void;
}

export function PromptCard({ prompt, onDismiss }: PromptCardProps): ReactNode {
  const { icon, title, message, onAccept } = prompt;
  return (
    <Card padding="none" paddingRight="xs" flexDirection="row" alignItems="center">
      <Touchable {...ROW_LAYOUT} flex={1} paddingRight="none" onPress={() => onAccept()}>
        <IconTile icon={icon} />
        <Box flex={1}>
          <Text variant="strong" color="primary">
            {title}
          </Text>
          <Text variant="secondary">{message}</Text>
        </Box>
      </Touchable>
      <IconButton icon="close" label="Not now" color="secondaryText" onPress={onDismiss} />
    </Card>
  );
}
