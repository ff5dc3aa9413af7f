import { type ComponentProps, type ReactNode, useState } from "react";

import { IconButton } from "@/components/buttons/IconButton";
import { ContactCard } from "@/components/contacts/ContactCard";
import { Sheet } from "@/components/layout/Sheet";
import { useRecords } from "@/hooks/useProfileSession";
import { findById } from "@/lib/core/collections";
import { isMember } from "@/lib/core/selectors";

interface CallButtonProps extends Pick<
  ComponentProps<typeof IconButton>,
  "color" | "backgroundColor"
> {
  profileId: string;
}

/** Opens a member's `ContactCard` in a sheet, for staff's rows that have no room for it. */
export function CallButton({ profileId, ...colors }: CallButtonProps): ReactNode {
  const member = findById(useRecords().profiles, profileId);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  if (!member || !isMember(member)) return null;
  return (
    <>
      <IconButton
        {...colors}
        icon="call-outline"
        label={`Call or text ${member.displayName}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={member.displayName} onClose={closeSheet}>
          <ContactCard profileId={profileId} onNavigate={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
