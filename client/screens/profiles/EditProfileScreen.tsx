import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";

import { Box } from "@/components/base/Box";
import { ProfileFields } from "@/components/forms/ProfileFields";
import { Avatar } from "@/components/images/Avatar";
import { UnavailableScreen } from "@/components/layout/UnavailableScreen";
import { StatusChip } from "@/components/messages/StatusChip";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { findById } from "@/lib/core/collections";
import { ROLE_NAMES } from "@/lib/core/labels";
import type { Profile } from "@/lib/core/records";
import { canEditProfile, isBarnProfile, isTrainer } from "@/lib/permissions";
import { NEW_PROFILE_VALUES, PROFILE_SCHEMA } from "@/lib/profiles/profile-form";
import { EditListingScreen } from "@/screens/profiles/EditListingScreen";
import { MutationFormScreen } from "@/screens/profiles/MutationFormScreen";
import type { ScreenProps } from "@/types/routes";

export function EditProfileScreen({ route }: ScreenProps<"EditProfile">): ReactNode {
  const editor = useProfile();
  const profile = findById(useRecords().profiles, route.params.profileId);
  if (!profile || !canEditProfile(editor, profile)) {
    return (
      <UnavailableScreen
        screenTitle="Edit profile"
        title="This profile can’t be edited"
        message={
          editor.state === "pending"
            ? "You can change it once the barn approves your request."
            : "Only a current member’s profile can be changed, by that member or the barn."
        }
      />
    );
  }
  // A barn profile takes its name from the listing.
  return isBarnProfile(profile) ? <EditListingScreen /> : <ProfileForm profile={profile} />;
}

function ProfileForm({ profile }: { profile: Profile }): ReactNode {
  const { id, role, displayName, offersLessons, offersTraining } = profile;
  const editor = useProfile();
  const hasOffers = isTrainer(profile);
  const storedOffers = { offersLessons, offersTraining };
  const form = useForm({
    resolver: zodResolver(PROFILE_SCHEMA),
    defaultValues: { ...(hasOffers ? storedOffers : NEW_PROFILE_VALUES), displayName },
  });
  const typedName = useWatch({ control: form.control, name: "displayName" });
  return (
    <MutationFormScreen
      title="Edit profile"
      submitLabel="Save profile"
      form={form}
      buildDraft={(values) => ({
        type: "saveProfile",
        payload: hasOffers ? { id, ...values } : { id, ...values, ...storedOffers },
      })}
    >
      <Box alignItems="center" gap="s" paddingTop="s">
        <Avatar name={typedName.trim() || displayName} size={80} />
        <StatusChip label={ROLE_NAMES[role]} tone="neutral" />
      </Box>
      <ProfileFields
        nameLabel="Name"
        nameHint="Everyone at the barn sees this name."
        isOwnName={editor.id === id}
        hasOffers={hasOffers}
      />
    </MutationFormScreen>
  );
}
