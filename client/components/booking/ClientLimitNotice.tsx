import type { ReactNode } from "react";

import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import type { ClientLimitCode } from "@/lib/booking-rules/client-limits";
import { describeClientLimit } from "@/lib/bookings/limit-descriptions";

interface ClientLimitNoticeProps {
  codes: ClientLimitCode[];
  trainerProfileId: string;
}

/** Says why a client cannot book something, and whom to ask. */
export function ClientLimitNotice({ codes, trainerProfileId }: ClientLimitNoticeProps): ReactNode {
  const records = useRecords();
  const viewer = useProfile();

  function renderLimit(code: ClientLimitCode): ReactNode {
    const { title, message } = describeClientLimit(code, trainerProfileId, { records, viewer });
    const icon = <IconTile icon="information-circle-outline" tone="class" />;
    return <ListRow key={code} title={title} subtitle={message} leading={icon} />;
  }

  return <RowGroup>{codes.map(renderLimit)}</RowGroup>;
}
