import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button } from "@/components/buttons/Button";
import { OpenGateScene } from "@/components/illustrations/OpenGateScene";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { useWritePermission } from "@/hooks/usePermissions";
import { canManageBarn } from "@/lib/permissions";
import { normalizeName } from "@/lib/profiles/normalize-name";

interface NoMatchingMembersProps {
  query: string;
  onClear: () => void;
}

export function NoMatchingMembers({ query, onClear }: NoMatchingMembersProps): ReactNode {
  const navigation = useNavigation();
  const canManage = useWritePermission(canManageBarn);
  const displayName = normalizeName(query);
  return (
    <>
      {/* First, so that the keyboard does not cover it. */}
      {canManage && (
        <Button
          label={`Add ${displayName} as a rider`}
          icon="person-add-outline"
          variant="tinted"
          onPress={() => navigation.navigate("AddRider", { displayName })}
        />
      )}
      <IllustratedMessage
        title="No members match"
        message="Check the spelling, or try part of the name."
        illustration={<OpenGateScene />}
        action={{ label: "Show everyone", onPress: onClear }}
      />
    </>
  );
}
