import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import type { PickerOption } from "@/components/forms/Picker";
import { PickerRow } from "@/components/forms/PickerRow";
import { TextField } from "@/components/forms/TextField";
import { IconTile } from "@/components/images/IconTile";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { useRecords } from "@/hooks/useProfileSession";
import type { BookingLocation } from "@/lib/bookings/location";
import { describeVenue } from "@/lib/core/labels";
import { listVenues } from "@/lib/core/selectors";

const VENUE_ICON = <IconTile icon="location-outline" tone="neutral" />;
const OFF_SITE_ICON = <IconTile icon="trail-sign-outline" tone="offSite" />;
const OFF_SITE_OPTION: PickerOption<null> = {
  value: null,
  label: "Somewhere off-site",
  description: "A show, a trail or another barn",
  leading: OFF_SITE_ICON,
};

interface LocationRowsProps {
  location: BookingLocation;
  onChange: (location: BookingLocation) => void;
}

/** One child of a `RowGroup`: the venue picker, and a text field for a place off-site. */
export function LocationRows({
  location: { venueId, offSiteText },
  onChange,
}: LocationRowsProps): ReactNode {
  const records = useRecords();
  const venueOptions = listVenues(records).map((venue) => ({
    value: venue.id,
    label: venue.name,
    description: describeVenue(venue),
    leading: venue.offSite ? OFF_SITE_ICON : VENUE_ICON,
  }));
  return (
    <>
      <PickerRow<string | null>
        title="Venue"
        icon="location-outline"
        options={[...venueOptions, OFF_SITE_OPTION]}
        value={venueId ?? (offSiteText === null ? undefined : null)}
        onChange={(value) =>
          onChange({ venueId: value, offSiteText: value === null ? (offSiteText ?? "") : null })
        }
      />
      {offSiteText !== null && (
        <Box padding="l" paddingTop="none">
          <TextField
            label="Where off-site?"
            placeholder="Name or address"
            value={offSiteText}
            maxLength={FIELD_LIMITS.NewBooking.offSiteText.maxLength}
            autoCapitalize="words"
            enterKeyHint="done"
            onChangeText={(text) => onChange({ venueId: null, offSiteText: text })}
          />
        </Box>
      )}
    </>
  );
}
