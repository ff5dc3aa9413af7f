import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { useWritePermission } from "@/hooks/usePermissions";
import type { Profile } from "@/lib/core/records";
import { canEditProfile } from "@/lib/permissions";

interface MissingNumberRowProps {
  member: Profile;
  title?: string;
  /** Called before the form opens, so that a sheet can close. */
  onNavigate?: () => void;
}

export function MissingNumberRow({
  member,
  title = "No number yet",
  onNavigate,
}: MissingNumberRowProps): ReactNode {
  const navigation = useNavigation();
  const canEdit = useWritePermission((actor) => canEditProfile(actor, member));

  function openForm(): void {
    onNavigate?.();
    navigation.navigate("EditContactDetails", { profileId: member.id });
  }

  return (
    <ListRow
      leading={<IconTile icon="call-outline" tone="neutral" />}
      title={title}
      subtitle={canEdit ? "Tap to add one" : "They or the barn can add one"}
      onPress={canEdit ? openForm : undefined}
    />
  );
}
