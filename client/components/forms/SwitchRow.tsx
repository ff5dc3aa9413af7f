import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Icon } from "@/components/base/Icon";
import { Touchable } from "@/components/base/Touchable";
import { ListRow } from "@/components/lists/ListRow";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which enlarges the touch target. */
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
