import { useNavigation } from "@react-navigation/native";
import { openBrowserAsync } from "expo-web-browser";
import { type ReactNode, useState } from "react";

import { BarnCover } from "@/components/BarnCover";
import { Box } from "@/components/Box";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Icon } from "@/components/Icon";
import { StatusChip } from "@/components/StatusChip";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useAccess } from "@/hooks/useClock";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { joinDetails } from "@/lib/format/text";
import { describeBarnStatus, describeListing } from "@/lib/members/descriptions";
import { CoverPhotoButton } from "@/screens/network/CoverPhotoButton";
import { JoinCodeButton } from "@/screens/network/JoinCodeButton";
import { useCanManageBarn } from "@/screens/network/usePermissions";

export function BarnOverviewCard(): ReactNode {
  const navigation = useNavigation();
  const { barn } = useRecords();
  const { role } = useProfile();
  const access = useAccess();
  const canManageBarn = useCanManageBarn();
  const { websiteUrl, joinCode } = barn;
  return (
    <Card padding="none">
      <BarnCover barn={barn} />
      {canManageBarn && <CoverPhotoButton />}
      <Box paddingHorizontal="l" paddingVertical="m" gap="s">
        <Box
          flexDirection="row"
          flexWrap="wrap"
          alignItems="center"
          justifyContent="space-between"
          gap="s"
        >
          <Box flexShrink={1}>
            <Text role="heading" variant="section">
              {barn.name}
            </Text>
            {barn.locale !== "" && <Text variant="secondary">{barn.locale}</Text>}
          </Box>
          <StatusChip {...describeBarnStatus(barn, role, access)} />
        </Box>
        {canManageBarn && joinCode ? <JoinCodeButton joinCode={joinCode} /> : null}
        {barn.description !== "" && <BarnDescription description={barn.description} />}
        <Text variant="label">{joinDetails(...barn.categoryNames)}</Text>
        {role === "barn" && (
          <Box flexDirection="row" gap="s">
            <Icon
              name={barn.listed ? "eye-outline" : "eye-off-outline"}
              color="secondaryText"
              size={18}
            />
            <Text variant="secondary" flex={1}>
              {describeListing(barn, access)}
            </Text>
          </Box>
        )}
      </Box>
      {(websiteUrl !== null || canManageBarn) && <Divider />}
      <Box flexDirection="row" flexWrap="wrap" justifyContent="space-around">
        {websiteUrl !== null && (
          <Button
            label="Website"
            icon="globe-outline"
            variant="plain"
            onPress={() => void openBrowserAsync(websiteUrl)}
          />
        )}
        {canManageBarn && (
          <Button
            label="Edit listing"
            icon="create-outline"
            variant="plain"
            onPress={() => navigation.navigate("EditListing")}
          />
        )}
      </Box>
    </Card>
  );
}

const MAX_SHORT_DESCRIPTION_LENGTH = 160;

function BarnDescription({ description }: { description: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (description.length <= MAX_SHORT_DESCRIPTION_LENGTH)
    return <Text variant="secondary">{description}</Text>;
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Text variant="secondary" numberOfLines={isExpanded ? undefined : 2}>
        {description}
      </Text>
      <Text variant="label" color="primary">
        {isExpanded ? "Show less" : "Read more"}
      </Text>
    </Touchable>
  );
}
