import type { ReactNode } from "react";

import { LocationRows } from "@/components/booking/LocationRows";
import { DateRow } from "@/components/forms/DateRow";
import { FormTextField } from "@/components/forms/FormTextField";
import { PickerRow } from "@/components/forms/PickerRow";
import { buildProfileOption } from "@/components/forms/profile-options";
import { StepperRow } from "@/components/forms/StepperRow";
import { TimeRow } from "@/components/forms/TimeRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { TimeZoneNote } from "@/components/status/TimeZoneNote";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { getBookingWindow } from "@/lib/booking-rules/rules";
import { type BookingContext, listTrainerChoices } from "@/lib/bookings/forms/form";
import { findById } from "@/lib/core/collections";
import { countMinutesBetween } from "@/lib/core/dates";
import { listBarnCategories } from "@/lib/core/selectors";
import { buildClassInterval } from "@/lib/group-classes/creation";
import { canManageBarn } from "@/lib/permissions";
import { AdmissionRows } from "@/screens/classes/form/AdmissionRows";
import type { ClassForm } from "@/screens/classes/form/useClassForm";

const CAPACITY_LIMITS = FIELD_LIMITS.NewGroupClass.capacity;

interface ClassFieldsProps {
  form: ClassForm;
  context: BookingContext;
  /** The capacity cannot go below this. */
  riderCount: number;
  repeatRows?: ReactNode;
  seriesPreview?: ReactNode;
}

export function ClassFields({
  form: { titleForm, details, updateEdits },
  context,
  riderCount,
  repeatRows,
  seriesPreview,
}: ClassFieldsProps): ReactNode {
  const { records, viewer } = context;
  const { start, end } = details;
  const venue = findById(records.venues, details.venueId);

  function changeStart(time: string): void {
    const minuteCount = countMinutesBetween(start, end);
    updateEdits(minuteCount > 0 ? buildClassInterval(time, minuteCount) : { start: time, end });
  }

  function describeCapacity(): string | undefined {
    if (riderCount >= details.capacity) return "Every spot has a rider";
    return venue && `${venue.name} holds ${venue.capacity}`;
  }

  return (
    <>
      <FormTextField
        control={titleForm.control}
        name="title"
        label="Class name"
        placeholder="Such as Pony club"
        autoCapitalize="sentences"
        enterKeyHint="done"
      />
      <RowGroup>
        <PickerRow<string | null>
          title="Category"
          icon="ribbon-outline"
          options={listBarnCategories(records).map(({ id, name }) => ({ value: id, label: name }))}
          value={details.categoryId}
          onChange={(categoryId) => updateEdits({ categoryId })}
        />
        {canManageBarn(viewer) && (
          <PickerRow
            title="Trainer"
            icon="person-outline"
            options={listTrainerChoices(context, { kind: "lesson" }).map(buildProfileOption)}
            value={details.trainerProfileId}
            onChange={(trainerProfileId) => updateEdits({ trainerProfileId })}
          />
        )}
      </RowGroup>
      <Section title="When">
        <RowGroup>
          <DateRow
            title="Date"
            date={details.date}
            bounds={getBookingWindow(context)}
            onChange={(date) => updateEdits({ date })}
          />
          <TimeRow title="Start time" time={start} onChange={changeStart} />
          <TimeRow
            title="End time"
            time={end}
            isEnd
            onChange={(time) => updateEdits({ start, end: time })}
          />
          {repeatRows}
        </RowGroup>
        {seriesPreview}
        <TimeZoneNote />
      </Section>
      <Section title="Where">
        <RowGroup>
          <LocationRows location={details} onChange={updateEdits} />
          <StepperRow
            title="Spots"
            subtitle={describeCapacity()}
            value={details.capacity}
            limits={{ ...CAPACITY_LIMITS, minimum: Math.max(CAPACITY_LIMITS.minimum, riderCount) }}
            onChange={(capacity) => updateEdits({ capacity })}
          />
        </RowGroup>
      </Section>
      <AdmissionRows details={details} updateEdits={updateEdits} />
    </>
  );
}
