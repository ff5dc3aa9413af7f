import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Avatar } from "@/components/Avatar";
import { HorsePicker } from "@/components/booking/HorsePicker";
import { ErrorBanner } from "@/components/ErrorBanner";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { useAction } from "@/hooks/useAction";
import { useProfile, useProfileSession, useRecords } from "@/hooks/useProfileSession";
import type { BookingPermissions } from "@/lib/booking-detail/permissions";
import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import { findById } from "@/lib/collections";
import { findLocationName, isOffSite } from "@/lib/format/bookings";
import { getProfileName } from "@/lib/selectors";
import { NoteRow } from "@/screens/booking-detail/NoteRow";
import type { BookingRecord } from "@/services/api/types.generated";

interface BookingDetailRowsProps {
  booking: BookingRecord;
  permissions: BookingPermissions;
}

export function BookingDetailRows({ booking, permissions }: BookingDetailRowsProps): ReactNode {
  const navigation = useNavigation();
  const records = useRecords();
  const { role } = useProfile();
  const { canMove, canChangeHorse, canEditNote } = permissions;
  const canChangeTrainer = canMove && role === "barn";
  const groupClass = findById(records.groupClasses, booking.groupClassId);
  const isOffSiteBooking = isOffSite(records, booking);
  const openMoveScreen = (): void => navigation.navigate("MoveBooking", { bookingId: booking.id });
  return (
    <RowGroup>
      {role !== "client" && (
        <NameRow
          name={getProfileName(records, booking.clientProfileId)}
          label={booking.kind === "training" ? "Owner" : "Rider"}
        />
      )}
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
      {groupClass && (
        <ListRow
          leading={<IconTile icon="people-outline" tone="class" />}
          title="Open the class"
          subtitle="A spot moves with its class"
          onPress={() => navigation.navigate("GroupClassDetail", { groupClassId: groupClass.id })}
        />
      )}
      {(canEditNote || booking.note !== "") && <NoteRow booking={booking} canEdit={canEditNote} />}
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
  const session = useProfileSession();
  const assignment = useAction(async (horseId: string | null) => {
    if (horseId === booking.horseId) return;
    await session.enqueueMutations({
      type: "assignBookingHorse",
      payload: { bookingIds: [booking.id], horseId },
    });
  });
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
