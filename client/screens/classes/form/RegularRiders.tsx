import { Fragment, type ReactNode, useState } from "react";

import { HorseChip } from "@/components/booking/HorseChip";
import { SeatWarnings } from "@/components/booking/SeatWarnings";
import { CreditPreview } from "@/components/credits/CreditPreview";
import { Avatar } from "@/components/images/Avatar";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { formatClassCount } from "@/lib/bookings/descriptions";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { summarizeLevelWarning } from "@/lib/bookings/level-descriptions";
import { findById } from "@/lib/core/collections";
import { getProfileName } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { buildCreditBooking } from "@/lib/credits/preview";
import type { Rider } from "@/lib/group-classes/roster";
import {
  addSeatsToSchedule,
  buildRider,
  buildSeatEntry,
  getRiderConflicts,
  type SeatPlan,
} from "@/lib/group-classes/seats";
import { RiderSelectionSheet } from "@/screens/classes/form/RiderSelectionSheet";
import type { NewGroupClass } from "@/types/api.generated";

interface RegularRidersProps {
  title: string;
  /** The class for whose date the horse picker shows each horse's load. */
  firstClass: NewGroupClass;
  riders: Rider[];
  plan: SeatPlan;
  context: BookingContext;
  onChange: (riders: Rider[]) => void;
}

export function RegularRiders({
  title,
  firstClass,
  riders,
  plan,
  context,
  onChange,
}: RegularRidersProps): ReactNode {
  const { records } = context;
  const [isChoosing, setIsChoosing] = useState(false);
  const riderIds = riders.map(({ clientProfileId }) => clientProfileId);
  const schedule = addSeatsToSchedule(context.schedule, firstClass, riders);

  function toggleRider(profileId: string): void {
    onChange(
      riderIds.includes(profileId)
        ? riders.filter(({ clientProfileId }) => clientProfileId !== profileId)
        : [...riders, buildRider({ ...context, schedule }, firstClass, profileId)],
    );
  }

  function renderRider(rider: Rider): ReactNode {
    const name = getProfileName(records, rider.clientProfileId);
    const horse = findById(records.horses, rider.horseId);
    const { skipped, horseConflicts } = getRiderConflicts(plan, rider);
    const warning = joinDetails(
      summarizeLevelWarning(records, rider, firstClass.minLevelId),
      skipped.length > 0 && `Misses ${formatClassCount(skipped.length)}`,
      horseConflicts.length > 0 && `No horse in ${formatClassCount(horseConflicts.length)}`,
    );
    const tone = horse && horseConflicts.length === 0 ? "primary" : "warning";
    const horseChip = (
      <HorseChip
        entry={buildSeatEntry(firstClass, rider)}
        draftSchedule={schedule}
        riderName={name}
        chip={{ label: horse?.name ?? "Pick a horse", tone }}
        onChange={(horseId) =>
          onChange(riders.map((other) => (other === rider ? { ...rider, horseId } : other)))
        }
      />
    );
    return (
      <ListRow
        key={rider.clientProfileId}
        title={name}
        subtitle={warning}
        leading={<Avatar name={name} size={38} />}
        trailing={records.horses.length > 0 && horseChip}
      />
    );
  }

  function renderNotes(rider: Rider): ReactNode {
    const { clientProfileId } = rider;
    const seats = plan.accepted.filter((seat) => seat.clientProfileId === clientProfileId);
    return (
      <Fragment key={clientProfileId}>
        <SeatWarnings rider={rider} plan={plan} />
        <CreditPreview
          prefix={`${getProfileName(records, clientProfileId)}: `}
          bookings={seats.map(buildCreditBooking)}
        />
      </Fragment>
    );
  }

  return (
    <Section
      title={joinDetails(title, riders.length > 0 && `${riders.length} of ${firstClass.capacity}`)}
    >
      <RowGroup>
        {riders.map(renderRider)}
        <ListRow
          title={riders.length > 0 ? "Add or remove riders" : "Choose riders"}
          titleColor="primary"
          subtitle={
            riders.length > 0 || firstClass.audience === "staffOnly"
              ? undefined
              : "Or leave every spot open for clients"
          }
          leading={<IconTile icon="people-outline" />}
          onPress={() => setIsChoosing(true)}
        />
      </RowGroup>
      {riders.map(renderNotes)}
      {isChoosing && (
        <RiderSelectionSheet
          selectedIds={riderIds}
          onToggle={toggleRider}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Section>
  );
}
