import { partition } from "es-toolkit/array/partition";
import { type ReactElement, type ReactNode, useState } from "react";

import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import type { BookingContext } from "@/lib/bookings/forms/form";
import {
  hasFollowingOccurrences,
  listOccurrencesInScope,
  removeEntries,
  type SeriesScope,
} from "@/lib/bookings/series/series";
import { describeSuggestion } from "@/lib/horses/suggestion-reasons";
import {
  buildAssignmentDrafts,
  type HorseSuggestion,
  suggestHorses,
} from "@/lib/horses/suggestions";
import { HorseScopeControl } from "@/screens/horses/assignment/HorseScopeControl";
import {
  groupByClass,
  type LessonGroup,
  LessonGroupCard,
} from "@/screens/horses/assignment/LessonGroupCard";
import { RiderHorseRow } from "@/screens/horses/assignment/RiderHorseRow";
import { FIRST_WEEKDAY } from "@/services/locale";
import type { BookingRecord } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

interface SuggestionPreview {
  groups: LessonGroup<HorseSuggestion>[];
  renderGroup: (group: LessonGroup<HorseSuggestion>) => ReactElement;
  /** Lets a pick apply to the later `lessons` of its series. Renders nothing if none has any. */
  seriesControl: ReactNode;
  /** One for each lesson that would get a horse. */
  drafts: MutationDraft[];
  hasEdits: boolean;
}

/** Suggests horses for `lessons`, and holds the user's changes to them. It saves nothing. */
export function useHorseSuggestions(
  lessons: BookingRecord[],
  context: BookingContext,
): SuggestionPreview {
  const [pins, setPins] = useState<HorseSuggestion[]>([]);
  const [scope, setScope] = useState<SeriesScope>("single");
  const suggestions = suggestHorses(lessons, { ...context, firstWeekday: FIRST_WEEKDAY }, pins);
  const draftSchedule = removeEntries(context, lessons).schedule;
  const suggestedRides = suggestions.map(({ lesson, horseId }) => ({
    ...buildBookingEntry(lesson),
    horseId,
  }));

  /** Pins the rows in view too, so that only a rider who loses the picked horse changes. */
  function pickHorse(suggestion: HorseSuggestion, horseId: string | null): void {
    const pickedIds = listOccurrencesInScope(lessons, suggestion.lesson, scope).map(({ id }) => id);
    const [picked, others] = partition(suggestions, ({ lesson }) => pickedIds.includes(lesson.id));
    const lessonIds = new Set(lessons.map(({ id }) => id));
    setPins([
      ...picked.map((pick) => ({ ...pick, horseId, isManual: true })),
      ...others.filter(({ isManual }) => isManual),
      ...others.filter((other) => !other.isManual && other.horseId !== null),
      ...pins.filter(({ lesson }) => !lessonIds.has(lesson.id)),
    ]);
  }

  function renderRow(suggestion: HorseSuggestion): ReactElement {
    return (
      <RiderHorseRow
        key={suggestion.lesson.id}
        lesson={suggestion.lesson}
        horseId={suggestion.horseId}
        subtitle={describeSuggestion(context.records, suggestion)}
        draftSchedule={draftSchedule}
        suggestedRides={suggestedRides}
        onChange={(horseId) => pickHorse(suggestion, horseId)}
      />
    );
  }

  return {
    groups: groupByClass(context.records, suggestions, ({ lesson }) => lesson),
    renderGroup: (group) => <LessonGroupCard group={group} renderRow={renderRow} />,
    seriesControl: lessons.some((lesson) => hasFollowingOccurrences(lessons, lesson)) && (
      <HorseScopeControl scope={scope} onChange={setScope} />
    ),
    drafts: buildAssignmentDrafts(suggestions),
    hasEdits: pins.length > 0,
  };
}
