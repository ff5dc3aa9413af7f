import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { useCanCloseProfile, useWritePermission } from "@/hooks/usePermissions";
import type { Profile } from "@/lib/core/records";
import { isMember } from "@/lib/core/selectors";
import { canEditProfile, canManageBarn, isTrainer } from "@/lib/permissions";
import { useLinkCandidates } from "@/screens/network/transfer/useLinkCandidates";

interface ManagementSectionProps {
  /** A member, or a pending profile. */
  member: Profile;
}

export function ManagementSection({ member }: ManagementSectionProps): ReactNode {
  const navigation = useNavigation();
  const linkCandidates = useLinkCandidates(member);
  const canCloseProfile = useCanCloseProfile();
  const canManage = useWritePermission(canManageBarn);
  const canEdit = useWritePermission((actor) => canEditProfile(actor, member));
  if (!canEdit) return null;
  const profileId = member.id;
  const hasAvailability = isTrainer(member) && isMember(member);
  return (
    <Section title="Manage">
      <RowGroup>
        <ListRow
          title={isTrainer(member) ? "Edit name and offers" : "Edit name"}
          leading={<IconTile icon="create-outline" />}
          onPress={() => navigation.navigate("EditProfile", { profileId })}
        />
        {isMember(member) && (
          <ListRow
            title="Edit contact details"
            subtitle="Phone, emergency contacts, safety note"
            leading={<IconTile icon="call-outline" />}
            onPress={() => navigation.navigate("EditContactDetails", { profileId })}
          />
        )}
        {hasAvailability && (
          <ListRow
            title="Lesson hours"
            leading={<IconTile icon="time-outline" />}
            onPress={() => navigation.navigate("LessonHours", { trainerProfileId: profileId })}
          />
        )}
        {hasAvailability && (
          <ListRow
            title="Horse limits"
            leading={<IconTile icon="ribbon-outline" tone="training" />}
            onPress={() => navigation.navigate("HorseLimits", { trainerProfileId: profileId })}
          />
        )}
        {canManage && linkCandidates.length > 0 && (
          <ListRow
            title="Link their other profile"
            subtitle="If they are in your barn twice"
            leading={<IconTile icon="link-outline" tone="class" />}
            onPress={() => navigation.navigate("LinkMember", { profileId })}
          />
        )}
        {canManage && isMember(member) && canCloseProfile(member) && (
          <ListRow
            title="Remove from the barn"
            titleColor="danger"
            leading={<IconTile icon="person-remove-outline" tone="danger" />}
            onPress={() => navigation.navigate("RemoveMember", { profileId })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
