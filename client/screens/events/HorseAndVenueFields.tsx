import { type ReactNode, useState } from "react";
import { type Control, useController } from "react-hook-form";

import { MultiPickerSheet } from "@/components/forms/MultiPickerSheet";
import { PickerRow } from "@/components/forms/PickerRow";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { HorseAvatar } from "@/components/images/HorseAvatar";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { IconNote } from "@/components/messages/IconNote";
import { useBookingContext } from "@/hooks/bookings/useBookingContext";
import { sortByName, toggleItem } from "@/lib/core/collections";
import { getProfileName, listVenues } from "@/lib/core/selectors";
import { formatShortList } from "@/lib/core/text";
import { listEventHorseNames } from "@/lib/events/events";
import { canManageBarn } from "@/lib/permissions";
import { type EventValues, listRestableHorses } from "@/screens/events/event-form";

export function HorseAndVenueFields({ control }: { control: Control<EventValues> }): ReactNode {
  const { records, viewer, schedule } = useBookingContext();
  const [isPickingHorses, setIsPickingHorses] = useState(false);
  const { field: horseIds } = useController({ control, name: "horseIds" });
  const { field: shouldRest } = useController({ control, name: "shouldRestHorses" });
  const { field: venueId } = useController({ control, name: "blockedVenueId" });
  const restableHorses = listRestableHorses({ profile: viewer, records }, horseIds.value);
  const venues = canManageBarn(viewer) ? listVenues(records) : [];
  const horseOptions = sortByName(schedule.horses, ({ name }) => name).map((horse) => ({
    value: horse.id,
    label: horse.name,
    description: getProfileName(records, horse.ownerProfileId),
    leading: <HorseAvatar horse={horse} size={38} />,
  }));
  if (horseOptions.length + venues.length === 0) return null;
  return (
    <>
      <RowGroup>
        {horseOptions.length > 0 && (
          <ListRow
            title="Horses"
            subtitle={
              formatShortList(listEventHorseNames(records, { horseIds: horseIds.value })) ||
              "Clients see only their own"
            }
            leading={<IconTile icon="heart-outline" tone="training" />}
            onPress={() => setIsPickingHorses(true)}
          />
        )}
        {restableHorses.length > 0 && (
          <SwitchRow
            title="Rest the horses"
            subtitle={`Stops bookings for ${formatShortList(restableHorses.map(({ name }) => name))}`}
            leading={<IconTile icon="moon-outline" tone="offSite" />}
            isOn={shouldRest.value}
            onChange={shouldRest.onChange}
          />
        )}
        {venues.length > 0 && (
          <PickerRow<string | null>
            title="Block a venue"
            icon="lock-closed-outline"
            options={[
              { value: null, label: "None" },
              ...venues.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={venueId.value ?? undefined}
            onChange={venueId.onChange}
          />
        )}
      </RowGroup>
      <IconNote
        icon="information-circle-outline"
        text="An event stops no bookings by itself. A block or a rest stays as it is if you change the event later."
      />
      {isPickingHorses && (
        <MultiPickerSheet
          noun="horse"
          options={horseOptions}
          selectedIds={horseIds.value}
          onToggle={(horseId) => horseIds.onChange(toggleItem(horseIds.value, horseId))}
          onReplaceSelection={horseIds.onChange}
          onClose={() => setIsPickingHorses(false)}
        />
      )}
    </>
  );
}
