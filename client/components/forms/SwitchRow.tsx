import type { ReactNode } from "react";

import { Box } from "@/components/Box";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Touchable } from "@/components/Touchable";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that it can be hit in a glove. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const indicator = (
    <Box
      width={52}
      alignItems={isOn ? "flex-end" : "flex-start"}
      padding="xs"
      borderRadius="round"
      backgroundColor={isOn ? "primary" : "disabledText"}
    >
      <Box
        width={22}
        height={22}
        alignItems="center"
        justifyContent="center"
        borderRadius="round"
        backgroundColor="onPrimary"
      >
        {isOn && <Icon name="checkmark" color="primary" size={14} />}
      </Box>
    </Box>
  );
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}
