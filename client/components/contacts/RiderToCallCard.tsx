import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Divider } from "@/components/base/Divider";
import { Text } from "@/components/base/Text";
import { ContactRow } from "@/components/contacts/ContactRow";
import { MissingNumberRow } from "@/components/contacts/MissingNumberRow";
import { useRecords } from "@/hooks/useProfileSession";
import { describeBookingChange } from "@/lib/bookings/change-descriptions";
import type { RiderToCall } from "@/lib/bookings/riders-to-call";
import { listContacts } from "@/lib/profiles/contacts";
import { dateFormatter } from "@/services/locale";

interface RiderToCallCardProps extends RiderToCall {
  onNavigate?: () => void;
}

export function RiderToCallCard({ rider, changes, onNavigate }: RiderToCallCardProps): ReactNode {
  const records = useRecords();
  const [contact] = listContacts(records, rider);
  const summary = changes
    .map((change) => describeBookingChange(records, change, dateFormatter))
    .join(" ");
  return (
    <Card padding="none" accent="warning">
      {contact ? (
        <ContactRow
          name={rider.displayName}
          description={contact.name === rider.displayName ? "" : `Through ${contact.name}`}
          phone={contact.phone}
          textBody={`${records.barn.name}, for ${rider.displayName}: ${summary}`}
        />
      ) : (
        <MissingNumberRow
          member={rider}
          title={`No number for ${rider.displayName}`}
          onNavigate={onNavigate}
        />
      )}
      <Divider />
      <Box paddingHorizontal="l" paddingVertical="m">
        <Text variant="secondary">{summary}</Text>
      </Box>
    </Card>
  );
}
