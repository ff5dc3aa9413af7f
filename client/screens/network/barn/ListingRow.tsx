import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/buttons/Button";
import { Sheet } from "@/components/layout/Sheet";
import { ListingCard } from "@/components/listing/ListingCard";
import { ListRow } from "@/components/lists/ListRow";
import { useAccess } from "@/hooks/useClock";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { formatList } from "@/lib/core/text";
import { describeListing } from "@/screens/network/descriptions";
import { useCanManageBarn } from "@/screens/network/usePermissions";

/** Opens the barn's description, categories and website, and tells its owner when it is listed. */
export function ListingRow(): ReactNode {
  const navigation = useNavigation();
  const { barn } = useRecords();
  const isOwner = useProfile().role === "barn";
  const access = useAccess();
  const canManageBarn = useCanManageBarn();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = isOwner ? "Your listing" : "About this barn";

  function openScreen(routeName: "EditListing" | "Subscription"): void {
    setIsSheetOpen(false);
    navigation.navigate(routeName);
  }

  const footer = (
    <>
      {!barn.subscriptionActive && (
        <Button
          label="Subscribe to be listed"
          variant="tinted"
          onPress={() => openScreen("Subscription")}
        />
      )}
      <Button
        label="Edit listing"
        icon="create-outline"
        onPress={() => openScreen("EditListing")}
      />
    </>
  );
  return (
    <>
      <ListRow
        title={title}
        subtitle={isOwner ? describeListing(barn, access) : formatList(barn.categoryNames)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)} footer={canManageBarn && footer}>
          <ListingCard barn={barn} />
        </Sheet>
      )}
    </>
  );
}
