import type { ReactNode } from "react";

import { Text } from "@/components/base/Text";
import { StepperRow } from "@/components/forms/StepperRow";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { type BookingPolicy, getBookingPolicy } from "@/lib/booking-rules/client-limits";
import { formatCount } from "@/lib/core/text";
import { DurationRow } from "@/screens/availability/editor/DurationRow";
import { EditorScreen } from "@/screens/availability/editor/EditorScreen";
import { useDrafts } from "@/screens/availability/editor/useDrafts";

const NOTICE_PRESET_HOURS = [0, 2, 4, 6, 12, 24, 36, 48, 72];
const WINDOW_PRESET_DAYS = [0, 7, 14, 21, 30, 45, 60, 90, 180];
const DEFAULT_MAX_UPCOMING_LESSONS = 3;

function formatNotice(hours: number): string {
  return hours === 0 ? "None" : formatCount(hours, "hour");
}

export function BookingRulesScreen(): ReactNode {
  const draftState = useDrafts();
  const { draftRecords, stageDraft } = draftState;
  const policy = getBookingPolicy(draftRecords);

  function changePolicy(changes: Partial<BookingPolicy>): void {
    stageDraft({ type: "saveBookingPolicy", payload: { ...policy, ...changes } });
  }

  return (
    <EditorScreen
      title="Booking rules"
      subtitle={draftRecords.barn.name}
      saveLabel="Save rules"
      draftState={draftState}
    >
      <Text variant="secondary">
        These apply to clients, not to you or your trainers. What is already booked stays.
      </Text>
      <RowGroup>
        <DurationRow
          icon="alarm-outline"
          title="Booking notice"
          description="Clients can’t book a lesson, class or training day that starts sooner than this."
          presets={NOTICE_PRESET_HOURS}
          value={policy.minNoticeHours ?? 0}
          formatValue={formatNotice}
          onChange={(hours) => changePolicy({ minNoticeHours: hours || null })}
        />
        <DurationRow
          icon="calendar-outline"
          title="How far ahead"
          description="Clients can’t book a date that is further away than this."
          presets={WINDOW_PRESET_DAYS}
          value={policy.maxDaysAhead ?? 0}
          formatValue={(days) => (days === 0 ? "No limit" : formatCount(days, "day"))}
          onChange={(days) => changePolicy({ maxDaysAhead: days || null })}
        />
        <DurationRow
          icon="hourglass-outline"
          title="Cancellation notice"
          description="With less notice than this, a client can’t move a booking, and cancelling it counts as late."
          presets={NOTICE_PRESET_HOURS}
          value={draftRecords.barnHours?.cancellationNoticeHours ?? 0}
          formatValue={formatNotice}
          onChange={(hours) =>
            stageDraft({ type: "saveBarnHours", payload: { cancellationNoticeHours: hours } })
          }
        />
      </RowGroup>
      <RowGroup>
        <SwitchRow
          title="Clients book private lessons"
          subtitle={
            policy.canClientsBookLessons
              ? "They pick from their trainer’s free times"
              : "Staff book and move them. Classes and training days stay open."
          }
          isOn={policy.canClientsBookLessons}
          onChange={(isOn) => changePolicy({ canClientsBookLessons: isOn })}
        />
        <SwitchRow
          title="Limit upcoming lessons"
          subtitle="Class spots count. Repeats that staff set up don’t."
          isOn={policy.maxUpcomingLessons !== null}
          onChange={(isOn) =>
            changePolicy({ maxUpcomingLessons: isOn ? DEFAULT_MAX_UPCOMING_LESSONS : null })
          }
        />
        {policy.maxUpcomingLessons !== null && (
          <StepperRow
            title="Lessons at a time"
            value={policy.maxUpcomingLessons}
            limits={FIELD_LIMITS.SaveBookingPolicyPayload.maxUpcomingLessons}
            onChange={(count) => changePolicy({ maxUpcomingLessons: count })}
          />
        )}
      </RowGroup>
    </EditorScreen>
  );
}
