import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { describeLinkProfile, type LinkSuggestion } from "@/lib/memberships/linking";
import { linkProfiles } from "@/services/api/members";

interface LinkSuggestionCardProps extends LinkSuggestion {
  onDismiss: () => void;
}

export function LinkSuggestionCard({
  oldProfile,
  newProfile,
  isAmbiguous,
  onDismiss,
}: LinkSuggestionCardProps): ReactNode {
  const navigation = useNavigation();
  const session = useProfileSession();
  const records = useRecords();
  const isPending = newProfile.state === "pending";
  const link = useAction(async () => {
    await linkProfiles(session.api, newProfile.id, { linkedFromProfileId: oldProfile.id });
    await session.requestSync();
  });

  function openLinkScreen(): void {
    const counterpartId = isAmbiguous ? undefined : oldProfile.id;
    navigation.navigate("LinkMember", { profileId: newProfile.id, counterpartId });
  }

  return (
    <Card padding="none" paddingTop="xs">
      <ListRow
        title={`${newProfile.displayName} ${isPending ? "asked to join" : "has joined"}`}
        subtitle={
          isAmbiguous
            ? "Several riders have this name"
            : `Same name as a rider you added:\n${describeLinkProfile(records, oldProfile)}`
        }
        leading={<IconTile icon="link-outline" tone="class" />}
        onPress={openLinkScreen}
      />
      <Box paddingHorizontal="l" paddingBottom="s" gap="s">
        <Text variant="secondary">
          Linking gives them that rider’s bookings, horses and contact details. It can’t be undone.
        </Text>
        <ErrorBanner message={link.errorMessage} />
        {isAmbiguous ? (
          <Button label="Choose who to link" onPress={openLinkScreen} />
        ) : (
          <Button
            label={isPending ? "Approve and link" : "Link them"}
            isPending={link.isPending}
            onPress={link.run}
          />
        )}
        <Button label="Not the same person" variant="plain" onPress={onDismiss} />
      </Box>
    </Card>
  );
}
