import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Box } from "@/components/Box";
import { Button } from "@/components/Button";

export function ClientShortcuts(): ReactNode {
  const navigation = useNavigation();
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="m">
      <Box flexGrow={1}>
        <Button variant="tinted" label="My horses" onPress={() => navigation.navigate("Horses")} />
      </Box>
      <Box flexGrow={1}>
        <Button
          variant="tinted"
          label="Venue board"
          onPress={() => navigation.navigate("VenueBoard")}
        />
      </Box>
    </Box>
  );
}
