import type { ReactNode } from "react";

import { ContactCard } from "@/components/contacts/ContactCard";
import { StaffContactRows } from "@/components/contacts/StaffContactRows";
import { Screen } from "@/components/layout/Screen";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { MembershipDecision } from "@/components/membership/MembershipDecision";
import { Banner } from "@/components/messages/Banner";
import { AccessBanner } from "@/components/status/AccessBanner";
import { MembershipNotice } from "@/components/status/MembershipNotice";
import { useCanWrite } from "@/hooks/usePermissions";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { findById } from "@/lib/core/collections";
import { ROLE_NAMES } from "@/lib/core/labels";
import type { Profile } from "@/lib/core/records";
import { isMember } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { canSeeRecordsOf, isBarnProfile, isTrainer } from "@/lib/permissions";
import { BarnOverviewCard } from "@/screens/network/barn/BarnOverviewCard";
import { HorsesCard } from "@/screens/network/barn/HorsesCard";
import { getBookableKinds } from "@/screens/network/member/bookable-kinds";
import { BookingButtons } from "@/screens/network/member/BookingButtons";
import { ClientsSection } from "@/screens/network/member/ClientsSection";
import { HorsesSection } from "@/screens/network/member/HorsesSection";
import { LevelCard } from "@/screens/network/member/LevelCard";
import { ManagementSection } from "@/screens/network/member/ManagementSection";
import { MemberSummaryCard } from "@/screens/network/member/MemberSummaryCard";
import { PackageSection } from "@/screens/network/member/PackageSection";
import { TrainerSection } from "@/screens/network/member/TrainerSection";
import { UpcomingSection } from "@/screens/network/member/UpcomingSection";
import { MemberRow } from "@/screens/network/MemberRow";
import { MissingMemberScreen } from "@/screens/network/MissingMemberScreen";
import type { ScreenProps } from "@/types/routes";

export function MemberDetailScreen({ route }: ScreenProps<"MemberDetail">): ReactNode {
  const records = useRecords();
  const viewer = useProfile();
  const profile = findById(records.profiles, route.params.profileId);
  if (!profile) return <MissingMemberScreen />;
  if (isBarnProfile(profile)) {
    return (
      <Screen title={ROLE_NAMES.barn} subtitle={records.barn.name}>
        <AccessBanner />
        <BarnOverviewCard />
        <StaffContactRows />
        <HorsesCard />
      </Screen>
    );
  }
  if (isMember(profile)) return <CurrentMemberScreen member={profile} />;
  if (profile.id === viewer.id) {
    return (
      <Screen title="Membership" subtitle={records.barn.name}>
        <MembershipNotice />
      </Screen>
    );
  }
  if (profile.state === "pending") {
    return (
      <Screen
        title="Request to join"
        subtitle={records.barn.name}
        footer={<MembershipDecision profile={profile} />}
      >
        <AccessBanner />
        <MemberSummaryCard member={profile} />
        <ManagementSection member={profile} />
      </Screen>
    );
  }
  return <FormerMemberScreen profile={profile} />;
}

function CurrentMemberScreen({ member }: { member: Profile }): ReactNode {
  const records = useRecords();
  const viewer = useProfile();
  const hasWriteAccess = useCanWrite();
  const bookableKinds = getBookableKinds(records, viewer, member);
  const canBook = hasWriteAccess && (bookableKinds.canBookLesson || bookableKinds.canBookTraining);
  const canSeeRecords = canSeeRecordsOf(viewer, member);
  return (
    <Screen
      title={member.displayName}
      subtitle={joinDetails(ROLE_NAMES[member.role], member.id === viewer.id && "You")}
      footer={canBook && <BookingButtons member={member} {...bookableKinds} />}
    >
      <AccessBanner />
      <MemberSummaryCard member={member} />
      <ContactCard profileId={member.id} />
      {canSeeRecords && !isTrainer(member) && <LevelCard client={member} />}
      <PackageSection member={member} />
      {canSeeRecords && !isTrainer(member) && <TrainerSection client={member} />}
      {canSeeRecords || isTrainer(member) ? (
        <UpcomingSection member={member} />
      ) : (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          message="Their bookings and horses are private, and so are yours."
        />
      )}
      {canSeeRecords && isTrainer(member) && <ClientsSection trainer={member} />}
      {canSeeRecords && <HorsesSection member={member} />}
      <ManagementSection member={member} />
    </Screen>
  );
}

function FormerMemberScreen({ profile }: { profile: Profile }): ReactNode {
  const records = useRecords();
  const newProfile = records.profiles.find(
    ({ linkedFromProfileId }) => linkedFromProfileId === profile.id,
  );
  const message =
    profile.state === "rejected"
      ? "This request was declined or withdrawn. They can ask again."
      : "No longer a member. Past bookings stay in History.";
  return (
    <Screen title={profile.displayName} subtitle={records.barn.name}>
      <MemberSummaryCard member={profile} />
      {newProfile ? (
        <Section title="Everything moved to">
          <RowGroup>
            <MemberRow member={newProfile} />
          </RowGroup>
        </Section>
      ) : (
        <Banner tone="neutral" icon="information-circle-outline" message={message} />
      )}
    </Screen>
  );
}
