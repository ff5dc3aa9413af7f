import type { ReactNode } from "react";

import { Box } from "@/components/Box";
import { Icon, type IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";

interface ValueRowProps {
  icon: IconName;
  title: string;
  value: string;
  onPress: () => void;
}

/** A setting with its short value on the right, or below the title when text is large. */
export function ValueRow({ icon, title, value, onPress }: ValueRowProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const trailing = (
    <Box maxWidth="50%" flexDirection="row" alignItems="center" gap="s">
      <Text variant="strong" textAlign="right" flexShrink={1}>
        {value}
      </Text>
      <Icon name="chevron-forward" color="secondaryText" size={18} />
    </Box>
  );
  return (
    <ListRow
      title={title}
      subtitle={isTextLarge ? value : undefined}
      leading={<IconTile icon={icon} />}
      trailing={!isTextLarge && trailing}
      onPress={onPress}
    />
  );
}
