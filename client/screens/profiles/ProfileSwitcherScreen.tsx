import { type ReactNode, useEffect } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { IconTile } from "@/components/images/IconTile";
import { Screen } from "@/components/layout/Screen";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { ProfileSessionContext } from "@/contexts/ProfileSessionContext";
import { useProfileSession, useProfileState } from "@/hooks/useProfileSession";
import { useDeviceState, useRuntime } from "@/hooks/useRuntime";
import { groupByKey } from "@/lib/core/collections";
import { ProfileCard } from "@/screens/profiles/ProfileCard";
import { discoverProfiles } from "@/services/profile-import";
import type { ProfileSession } from "@/services/sync/profile-session";
import type { ScreenProps } from "@/types/routes";

/** A profile never changes barn, so this needs no subscription. */
function getBarnId({ store }: ProfileSession): string {
  return store.getInitialState().profile.barnId;
}

export function ProfileSwitcherScreen({ navigation }: ScreenProps<"ProfileSwitcher">): ReactNode {
  const activeSession = useProfileSession();
  const sessions = useDeviceState((state) => state.sessions);
  const runtime = useRuntime();
  useEffect(() => void discoverProfiles(runtime), [runtime]);
  return (
    <Screen title="Who’s riding?" subtitle="Profiles on this phone">
      {[...groupByKey(sessions, getBarnId).values()].flatMap((barnSessions) =>
        barnSessions.map((session, index) => (
          <ProfileSessionContext key={session.profileId} value={session}>
            {index === 0 && <BarnHeading />}
            <ProfileCard isActive={session === activeSession} />
          </ProfileSessionContext>
        )),
      )}
      <Box paddingTop="m">
        <RowGroup>
          {sessions.length > 1 && (
            <ListRow
              title="Everyone’s schedule"
              leading={<IconTile icon="albums-outline" />}
              onPress={() => navigation.navigate("CombinedSchedule")}
            />
          )}
          <ListRow
            title="Add a profile"
            leading={<IconTile icon="person-add-outline" />}
            onPress={() => navigation.navigate("Welcome")}
          />
          <ListRow
            title="Sign in with email"
            leading={<IconTile icon="mail-outline" />}
            onPress={() => navigation.navigate("Email", { purpose: "signIn" })}
          />
        </RowGroup>
      </Box>
    </Screen>
  );
}

function BarnHeading(): ReactNode {
  const barnName = useProfileState(({ records }) => records.barn.name);
  return (
    <Text role="heading" variant="section" paddingTop="xs">
      {barnName}
    </Text>
  );
}
