import type { ReactNode } from "react";

import { ContactRow } from "@/components/contacts/ContactRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { findById } from "@/lib/core/collections";
import { ROLE_NAMES } from "@/lib/core/labels";
import { getContactValues } from "@/lib/profiles/contacts";

/** The numbers of a trainer and the barn, apart from the viewer's own. */
export function StaffContactRows({ trainerProfileId }: { trainerProfileId?: string }): ReactNode {
  const records = useRecords();
  const viewer = useProfile();
  const rows = [trainerProfileId, records.barn.ownerProfileId].flatMap((profileId) => {
    const member = findById(records.profiles, profileId);
    if (!member || member.id === viewer.id) return [];
    const { phone } = getContactValues(records, member.id);
    const contact = { name: member.displayName, description: ROLE_NAMES[member.role], phone };
    return phone ? <ContactRow key={member.id} {...contact} /> : [];
  });
  return rows.length > 0 && <RowGroup>{rows}</RowGroup>;
}
