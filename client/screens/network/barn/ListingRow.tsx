import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/buttons/Button";
import { Sheet } from "@/components/layout/Sheet";
import { ListingCard } from "@/components/listing/ListingCard";
import { ListRow } from "@/components/lists/ListRow";
import { useAccess } from "@/hooks/useClock";
import { useWritePermission } from "@/hooks/usePermissions";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { formatList } from "@/lib/core/text";
import { canManageBarn, isBarnProfile } from "@/lib/permissions";
import { describeListing } from "@/screens/network/descriptions";

/** Opens the barn's description, categories and website, and tells its owner when it is listed. */
export function ListingRow(): ReactNode {
  const navigation = useNavigation();
  const { barn } = useRecords();
  const isOwner = isBarnProfile(useProfile());
  const access = useAccess();
  const canManage = useWritePermission(canManageBarn);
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
        <Sheet title={title} onClose={() => setIsSheetOpen(false)} footer={canManage && footer}>
          <ListingCard barn={barn} />
        </Sheet>
      )}
    </>
  );
}
