import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";

import { Box } from "@/components/base/Box";
import { Chip } from "@/components/buttons/Chip";
import { SegmentedControl } from "@/components/buttons/SegmentedControl";
import { DateRangeRows } from "@/components/forms/DateRangeRows";
import { FieldError } from "@/components/forms/FieldError";
import { FormTextField } from "@/components/forms/FormTextField";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { TimeRangeRows } from "@/components/forms/TimeRangeRows";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { useUpcomingDates } from "@/hooks/bookings/useBookingContext";
import type { EventValues } from "@/screens/events/event-form";

const COMMON_TITLES = ["Farrier", "Vet", "Show", "Clinic"];
const DEFAULT_TIMES = { start: "09:00", end: "12:00" };
const AUDIENCE_OPTIONS = [
  { value: "everyone", label: "Everyone" },
  { value: "staff", label: "Staff only" },
] as const;

interface EventFieldsProps {
  control: Control<EventValues>;
  isAnnounced: boolean;
}

export function EventFields({ control, isAnnounced }: EventFieldsProps): ReactNode {
  const bounds = useUpcomingDates();
  const { field: title } = useController({ control, name: "title" });
  const { field: dates } = useController({ control, name: "dates" });
  const { field: times, fieldState: timesState } = useController({ control, name: "times" });
  const { field: audience } = useController({ control, name: "audience" });
  const { field: shouldNotify } = useController({ control, name: "shouldNotify" });
  const { field: hasSignUp } = useController({ control, name: "hasSignUp" });

  // By default, an audience that was sent the old dates or times is sent the new ones.
  function changeDates(value: EventValues["dates"]): void {
    dates.onChange(value);
    if (isAnnounced) shouldNotify.onChange(true);
  }

  function changeTimes(value: EventValues["times"]): void {
    times.onChange(value);
    if (isAnnounced) shouldNotify.onChange(true);
  }

  return (
    <>
      <Box gap="xs">
        <FormTextField
          control={control}
          name="title"
          label="What’s happening?"
          enterKeyHint="done"
        />
        <Box role="radiogroup" flexDirection="row" flexWrap="wrap" columnGap="s">
          {COMMON_TITLES.map((text) => (
            <Chip
              key={text}
              role="radio"
              label={text}
              isSelected={title.value === text}
              onPress={() => title.onChange(text)}
            />
          ))}
        </Box>
      </Box>
      <DateRangeRows range={dates.value} bounds={bounds} onChange={changeDates} />
      <TimeRangeRows
        range={times.value}
        onChange={changeTimes}
        onChangeAllDay={(isAllDay) => changeTimes(isAllDay ? null : DEFAULT_TIMES)}
      />
      <FieldError message={timesState.error?.message} />
      <Section title="Who sees it">
        <SegmentedControl
          options={AUDIENCE_OPTIONS}
          value={audience.value}
          onChange={audience.onChange}
        />
        <RowGroup>
          <SwitchRow
            title="Send them a message"
            subtitle="To those who have the app"
            isOn={shouldNotify.value}
            onChange={shouldNotify.onChange}
          />
          <SwitchRow
            title="Ask who’s going"
            subtitle="Only staff see the names"
            isOn={hasSignUp.value}
            onChange={hasSignUp.onChange}
          />
        </RowGroup>
      </Section>
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Such as when the trailer leaves"
        multiline
      />
    </>
  );
}
