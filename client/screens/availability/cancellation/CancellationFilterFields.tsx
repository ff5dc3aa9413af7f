import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { DateRangeRows } from "@/components/forms/DateRangeRows";
import { PickerChip } from "@/components/forms/PickerChip";
import { buildProfileOption } from "@/components/forms/profile-options";
import { useUpcomingDates } from "@/hooks/useBookingContext";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import type { CancellationFilter } from "@/lib/bookings/cancellation";
import { listMembers, listVenues } from "@/lib/core/selectors";
import { canManageBarn } from "@/lib/permissions";

interface CancellationFilterFieldsProps {
  filter: CancellationFilter;
  onChange: (filter: CancellationFilter) => void;
}

export function CancellationFilterFields({
  filter,
  onChange,
}: CancellationFilterFieldsProps): ReactNode {
  const records = useRecords();
  const viewer = useProfile();
  const upcomingDates = useUpcomingDates();
  return (
    <>
      <DateRangeRows
        range={filter}
        bounds={upcomingDates}
        onChange={(dates) => onChange({ ...filter, ...dates })}
      />
      <Box flexDirection="row" flexWrap="wrap" columnGap="s">
        {canManageBarn(viewer) && (
          <PickerChip<string | null>
            title="Trainer"
            tone={filter.trainerProfileId === null ? "neutral" : "primary"}
            options={[
              { value: null, label: "All trainers" },
              ...listMembers(records, "trainer").map(buildProfileOption),
            ]}
            value={filter.trainerProfileId}
            onChange={(trainerProfileId) => onChange({ ...filter, trainerProfileId })}
          />
        )}
        <PickerChip<string | null>
          title="Venue"
          tone={filter.venueId === null ? "neutral" : "primary"}
          options={[
            { value: null, label: "All venues" },
            ...listVenues(records).map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.venueId}
          onChange={(venueId) => onChange({ ...filter, venueId })}
        />
      </Box>
    </>
  );
}
