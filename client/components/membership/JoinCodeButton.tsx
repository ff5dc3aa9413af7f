import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { JoinCodeSheet } from "@/components/membership/JoinCodeSheet";
import { SIZES } from "@/constants/theme";
import { formatJoinCode } from "@/lib/barns/invitation";

interface JoinCodeButtonProps {
  joinCode: string;
}

export function JoinCodeButton({ joinCode }: JoinCodeButtonProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        // The spaces make a screen reader spell the code.
        aria-label={`Join code ${[...joinCode].join(" ")}. Share or replace`}
        onPress={() => setIsSheetOpen(true)}
        minHeight={SIZES.field}
        flexDirection="row"
        flexWrap="wrap"
        alignItems="center"
        gap="s"
        padding="m"
        borderRadius="card"
        backgroundColor="primaryTint"
      >
        <Text variant="label" color="primary" flexGrow={1}>
          Join code
        </Text>
        <Box flexDirection="row" alignItems="center" gap="s">
          <Text variant="title" color="primary" letterSpacing={2}>
            {formatJoinCode(joinCode)}
          </Text>
          <Icon name="share-outline" color="primary" />
        </Box>
      </Touchable>
      {isSheetOpen && <JoinCodeSheet joinCode={joinCode} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
