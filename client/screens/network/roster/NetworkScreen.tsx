import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { StaffContactRows } from "@/components/contacts/StaffContactRows";
import { SearchField } from "@/components/forms/SearchField";
import { ScreenList } from "@/components/layout/ScreenList";
import { TabScreen } from "@/components/layout/TabScreen";
import { CardCell } from "@/components/lists/CardCell";
import { Section } from "@/components/lists/Section";
import { MembershipRequestCard } from "@/components/membership/MembershipRequestCard";
import { StatusBanners } from "@/components/status/StatusBanners";
import { useRefreshControl } from "@/hooks/layout/useRefreshControl";
import { useRecords } from "@/hooks/useProfileSession";
import type { Profile } from "@/lib/core/records";
import { isMember, listMembers } from "@/lib/core/selectors";
import { listPendingProfiles, searchProfiles } from "@/lib/memberships/roster";
import { isBarnProfile } from "@/lib/permissions";
import { BarnOverviewCard } from "@/screens/network/barn/BarnOverviewCard";
import { HorsesCard } from "@/screens/network/barn/HorsesCard";
import { MemberRow } from "@/screens/network/MemberRow";
import { EmptyRoster } from "@/screens/network/roster/EmptyRoster";
import { NoMatchingMembers } from "@/screens/network/roster/NoMatchingMembers";
import {
  ROSTER_ROLES,
  RosterHeading,
  type RosterRole,
} from "@/screens/network/roster/RosterHeading";

const MIN_SEARCHABLE_MEMBER_COUNT = 8;

export function NetworkScreen(): ReactNode {
  return (
    <TabScreen title="Network" hasOwnScrolling>
      <Roster />
    </TabScreen>
  );
}

type RosterItem =
  | { type: "heading"; id: RosterRole; memberCount: number }
  | { type: "member"; id: string; member: Profile; index: number; memberCount: number };

function buildRosterItems(role: RosterRole, members: Profile[]): RosterItem[] {
  const memberCount = members.length;
  return [
    { type: "heading", id: role, memberCount },
    ...members.map((member, index): RosterItem => ({
      type: "member",
      id: member.id,
      member,
      index,
      memberCount,
    })),
  ];
}

function Roster(): ReactNode {
  const records = useRecords();
  const refreshControl = useRefreshControl();
  const [query, setQuery] = useState("");
  const isSearching = query.trim() !== "";
  const memberCount = records.profiles.filter(
    (profile) => !isBarnProfile(profile) && isMember(profile),
  ).length;
  const pendingProfiles = searchProfiles(listPendingProfiles(records), query);
  const items = ROSTER_ROLES.flatMap((role) => {
    const members = searchProfiles(listMembers(records, role), query);
    const isHidden = members.length === 0 && (isSearching || memberCount === 0);
    return isHidden ? [] : buildRosterItems(role, members);
  });

  const header = (
    <Box gap="m">
      <StatusBanners />
      {(memberCount >= MIN_SEARCHABLE_MEMBER_COUNT || isSearching) && (
        <SearchField placeholder="Search members" query={query} onChangeQuery={setQuery} />
      )}
      {!isSearching && <BarnOverviewCard />}
      {!isSearching && <StaffContactRows />}
      {pendingProfiles.length > 0 && (
        <Section title={`Requests · ${pendingProfiles.length}`}>
          {pendingProfiles.map((profile) => (
            <MembershipRequestCard key={profile.id} profile={profile} />
          ))}
        </Section>
      )}
      {!isSearching && memberCount === 0 && <EmptyRoster />}
      {!isSearching && <HorsesCard />}
      {isSearching && items.length === 0 && pendingProfiles.length === 0 && (
        <NoMatchingMembers query={query} onClear={() => setQuery("")} />
      )}
    </Box>
  );

  return (
    <ScreenList
      data={items}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      renderItem={({ item }) =>
        item.type === "heading" ? (
          <RosterHeading role={item.id} memberCount={item.memberCount} />
        ) : (
          <CardCell index={item.index} rowCount={item.memberCount}>
            <MemberRow member={item.member} />
          </CardCell>
        )
      }
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      refreshControl={refreshControl}
    />
  );
}
