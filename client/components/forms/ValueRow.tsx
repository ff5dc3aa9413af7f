import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Icon, type IconName } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { useIsTextLarge } from "@/hooks/layout/useWindowSize";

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
