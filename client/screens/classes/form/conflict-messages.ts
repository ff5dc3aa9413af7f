import { listConcurrentEntries, listOtherEntries } from "@/lib/booking-rules/rules";
import { listBarnIntervals, listTrainerIntervals } from "@/lib/booking-rules/schedule";
import type { BookingContext } from "@/lib/bookings/forms/form";
import type { SkippedEntry } from "@/lib/bookings/series/series";
import { findById } from "@/lib/core/collections";
import { CONFLICT_MESSAGES } from "@/lib/core/error-messages";
import { mergeIntervals } from "@/lib/core/intervals";
import { getProfileName } from "@/lib/core/selectors";
import { formatCount, formatList } from "@/lib/core/text";
import { canManageBarn } from "@/lib/permissions";
import { formatCompactRange } from "@/services/locale";
import type { TimeRange } from "@/types/api.generated";
import type { StackRoute } from "@/types/routes";

interface ConflictExplanation {
  message: string;
  /** The editor in which the viewer can remove the restriction. */
  nextStep?: { label: string; route: StackRoute };
}

/** Names the cause of a conflict of a class or one of its seats, for the staff who plan it. */
export function explainClassConflict(
  conflict: SkippedEntry,
  context: BookingContext,
): ConflictExplanation {
  const { records, schedule, viewer } = context;
  const { code, date, trainerProfileId, clientProfileId } = conflict;
  const trainerName = getProfileName(records, trainerProfileId);

  if (clientProfileId) {
    const riderName = getProfileName(records, clientProfileId);
    const horse = findById(records.horses, conflict.horseId);
    return {
      message: `${horse ? `${riderName} on ${horse.name}` : riderName}: ${CONFLICT_MESSAGES[code]}`,
    };
  }

  switch (code) {
    case "barn_closed": {
      const hours = formatHours(listBarnIntervals(schedule, date));
      const route = { name: "BarnHours", params: undefined } as const;
      return {
        message: `The barn is ${hours ? `only open ${hours}` : "closed"} that day.`,
        nextStep: canManageBarn(viewer) ? { label: "Edit hours", route } : undefined,
      };
    }
    case "trainer_unavailable": {
      if (!findById(schedule.trainers, trainerProfileId)?.offersLessons) {
        return { message: `${trainerName} isn’t taking lessons. The class needs another trainer.` };
      }
      const hours = formatHours(listTrainerIntervals(schedule, trainerProfileId, date));
      return {
        message: `${trainerName} ${hours ? `only teaches ${hours}` : "has no lesson hours"} that day.`,
        nextStep: {
          label: "Edit hours",
          route: { name: "LessonHours", params: { trainerProfileId } },
        },
      };
    }
    case "trainer_busy": {
      const lessons = listConcurrentEntries(conflict, listOtherEntries(conflict, schedule)).filter(
        (lesson) => lesson.trainerProfileId === trainerProfileId,
      );
      return {
        message: `${trainerName} is already booked ${formatHours(lessons) || "then"}. Pick another time.`,
      };
    }
    case "venue_full":
      return explainFullVenue(conflict, context);
    case "class_full":
      return {
        message: "The class has more riders than that. Add spots, or remove a rider first.",
      };
    default:
      return { message: CONFLICT_MESSAGES[code] };
  }
}

function formatHours(intervals: TimeRange[]): string {
  return formatList(mergeIntervals(intervals).map(formatCompactRange));
}

function explainFullVenue(
  { venueId, riderCount }: SkippedEntry,
  { records, viewer }: BookingContext,
): ConflictExplanation {
  const venue = findById(records.venues, venueId);
  const advice = "Offer fewer spots.";
  if (!venue || riderCount <= venue.capacity)
    return { message: `Other riders use the venue then. ${advice}` };
  const route = { name: "EditVenue", params: { venueId: venue.id } } as const;
  return {
    message: `${venue.name} holds ${formatCount(venue.capacity, "rider")}. ${advice}`,
    nextStep: canManageBarn(viewer) ? { label: "Edit venue", route } : undefined,
  };
}
