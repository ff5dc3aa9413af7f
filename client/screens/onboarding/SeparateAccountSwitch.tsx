import type { ReactNode } from "react";

import { SwitchRow } from "@/components/forms/SwitchRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { useProfile } from "@/hooks/useProfileSession";

export interface SeparateAccountSwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Requires an active profile, whose account a new profile joins while the switch is off. */
export function SeparateAccountSwitch({ isOn, onChange }: SeparateAccountSwitchProps): ReactNode {
  const { displayName } = useProfile();
  return (
    <RowGroup>
      <SwitchRow
        title="Separate account"
        subtitle={
          isOn
            ? "Has its own sign-in, for someone who shares this phone."
            : `Leave off to share a sign-in with ${displayName}.`
        }
        isOn={isOn}
        onChange={onChange}
      />
    </RowGroup>
  );
}
