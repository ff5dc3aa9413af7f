import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { HorsePicker } from "@/components/booking/HorsePicker";
import { Avatar } from "@/components/images/Avatar";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAssignHorse } from "@/hooks/bookings/useAssignHorse";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import { findLocationName, isOffSite } from "@/lib/bookings/location";
import { findById } from "@/lib/core/collections";
import { getProfileName } from "@/lib/core/selectors";
import { canManageBarn } from "@/lib/permissions";
import type { BookingActions } from "@/screens/booking/detail/booking-actions";
import { NoteRow } from "@/screens/booking/detail/NoteRow";
import { SeriesRow } from "@/screens/booking/detail/SeriesRow";
import type { BookingRecord } from "@/types/api.generated";

interface BookingDetailRowsProps {
  booking: BookingRecord;
  actions: BookingActions;
}

export function BookingDetailRows({ booking, actions }: BookingDetailRowsProps): ReactNode {
  const navigation = useNavigation();
  const records = useRecords();
  const viewer = useProfile();
  const { canMove, canChangeHorse, canEditNote, canEditTrainerNote } = actions;
  const canChangeTrainer = canMove && canManageBarn(viewer);
  const { groupClassId } = booking;
  const series = findById(records.series, booking.seriesId);
  const isOffSiteBooking = isOffSite(records, booking);
  const openMoveScreen = (): void => navigation.navigate("MoveBooking", { bookingId: booking.id });
  return (
    <RowGroup>
      <NameRow
        name={getProfileName(records, booking.trainerProfileId)}
        label={canChangeTrainer ? "Trainer · tap to change" : "Trainer"}
        onPress={canChangeTrainer ? openMoveScreen : undefined}
      />
      {canChangeHorse && <HorsePickerRow booking={booking} />}
      {!canChangeHorse && booking.horseName !== null && (
        <NameRow name={booking.horseName} label="Horse" />
      )}
      <ListRow
        leading={
          <IconTile icon="location-outline" tone={isOffSiteBooking ? "offSite" : "neutral"} />
        }
        title={findLocationName(records, booking) ?? "At the barn"}
        subtitle={isOffSiteBooking ? "Off-site" : "Venue"}
      />
      {groupClassId !== null && (
        <ListRow
          leading={<IconTile icon="people-outline" tone="class" />}
          title="Open the class"
          subtitle="A spot moves with its class"
          onPress={() => navigation.navigate("GroupClassDetail", { groupClassId })}
        />
      )}
      {series && series.state !== "ended" && <SeriesRow series={series} />}
      {(canEditNote || booking.note !== "") && (
        <NoteRow booking={booking} field="note" canEdit={canEditNote} />
      )}
      {(canEditTrainerNote || booking.trainerNote !== "") && (
        <NoteRow booking={booking} field="trainerNote" canEdit={canEditTrainerNote} />
      )}
    </RowGroup>
  );
}

interface NameRowProps {
  name: string;
  label: string;
  onPress?: () => void;
}

function NameRow({ name, label, onPress }: NameRowProps): ReactNode {
  return (
    <ListRow
      leading={<Avatar name={name} size={38} />}
      title={name}
      subtitle={label}
      onPress={onPress}
    />
  );
}

function HorsePickerRow({ booking }: { booking: BookingRecord }): ReactNode {
  const assignment = useAssignHorse(booking);
  return (
    <>
      <HorsePicker
        entry={buildBookingEntry(booking)}
        onChange={assignment.run}
        renderTrigger={(openPicker) =>
          booking.horseName === null ? (
            <ListRow
              leading={<IconTile icon="add" tone="warning" />}
              title="Pick a horse"
              subtitle="None yet"
              onPress={openPicker}
            />
          ) : (
            <NameRow name={booking.horseName} label="Horse" onPress={openPicker} />
          )
        }
      />
      <ErrorBanner message={assignment.errorMessage} />
    </>
  );
}
