import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { TextButton } from "@/components/buttons/TextButton";
import { Banner } from "@/components/messages/Banner";
import { LIGHT_THEME } from "@/constants/theme";
import { useAccess } from "@/hooks/useClock";
import { formatCount } from "@/lib/core/text";

const MAX_BANNER_DAYS = 7;

/** One line of secondary text, which becomes a banner in the trial's last week. */
export function TrialNotice(): ReactNode {
  const navigation = useNavigation();
  const access = useAccess();
  if (access.status !== "trial") return null;

  const message = `${formatCount(access.daysLeft, "day")} left in your free trial`;
  const action = { label: "Subscribe", onPress: () => navigation.navigate("Subscription") };
  if (access.daysLeft <= MAX_BANNER_DAYS) {
    return <Banner tone="warning" icon="hourglass-outline" message={message} action={action} />;
  }
  return (
    // The button's touch target extends into the gaps around the line.
    <Box
      flexDirection="row"
      alignItems="center"
      gap="s"
      style={{ marginVertical: -LIGHT_THEME.spacing.m }}
    >
      <Text variant="secondary" flex={1}>
        {message}
      </Text>
      <TextButton {...action} />
    </Box>
  );
}
