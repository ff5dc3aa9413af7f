import { partition } from "es-toolkit/array/partition";

import { sortByName } from "@/lib/core/collections";
import { WHOLE_DAY } from "@/lib/core/intervals";
import { isLessonHorse, isMember, listHorses } from "@/lib/core/selectors";
import { canManageBarn, canManageSchedule, isClient, isTrainer } from "@/lib/permissions";
import type { BoardDay } from "@/screens/home/board/model/day";
import type { BoardEntry } from "@/screens/home/board/model/entries";
import {
  listClosedTime,
  listHorseUnavailability,
  listTrainerUnavailability,
  listUnstaffedTime,
  listVenueUnavailability,
  removeOverlaps,
  type UnavailableRange,
} from "@/screens/home/board/model/unavailability";
import type { BookingPrefill } from "@/types/routes";

export type BoardGrouping = "trainer" | "venue" | "horse";

export interface BoardColumn {
  id: string;
  title: string;
  entries: BoardEntry[];
  unavailableRanges: UnavailableRange[];
  /** What a tap on free time starts a booking with; null if the viewer cannot book here. */
  prefill: BookingPrefill | null;
}

const GROUPINGS = {
  trainer: { listColumns: listTrainerColumns, omittedKind: "seat", remainderTitle: "No trainer" },
  venue: { listColumns: listVenueColumns, omittedKind: "seat", remainderTitle: "Elsewhere" },
  // Horses are assigned to a class's seats, not to the class.
  horse: { listColumns: listHorseColumns, omittedKind: "class", remainderTitle: "No horse" },
};

/** Entries that belong to no column get one of their own, unless the viewer sees them as busy. */
export function listBoardColumns(day: BoardDay, grouping: BoardGrouping): BoardColumn[] {
  const { listColumns, omittedKind, remainderTitle } = GROUPINGS[grouping];
  const entries = day.entries.filter(({ kind }) => kind !== omittedKind);
  const columns = listColumns({ ...day, entries });

  const groupedEntries = new Set(columns.flatMap((column) => column.entries));
  const remainder = entries.filter((entry) => entry.details && !groupedEntries.has(entry));
  if (remainder.length > 0) {
    columns.push({
      id: "remainder",
      title: remainderTitle,
      entries: remainder,
      unavailableRanges: [],
      prefill: null,
    });
  }
  const unstaffedTime =
    grouping === "trainer" ? [] : listUnstaffedTime(day.schedule, day.viewer, day.date);
  return columns.map((column) => ({
    ...column,
    unavailableRanges: removeOverlaps([
      ...listClosedTime(day.schedule, day.date),
      ...listHiddenTime(day, column),
      ...column.unavailableRanges,
      ...unstaffedTime,
    ]),
  }));
}

/** A trainer's phone has no busy records of past dates, so only their own column is complete. */
export function listHiddenTime(
  { date, now, viewer }: BoardDay,
  { id }: BoardColumn,
): UnavailableRange[] {
  const isComplete = date >= now.date || canManageBarn(viewer) || id === viewer.id;
  return isComplete ? [] : [{ ...WHOLE_DAY, label: "Past not shown" }];
}

/** A trainer's own column comes first. */
function listTrainerColumns({ date, entries, records, schedule, viewer }: BoardDay): BoardColumn[] {
  const trainers = records.profiles.filter(isTrainer);
  const sortedTrainers = sortByName(trainers, ({ id, displayName }) =>
    id === viewer.id ? "" : displayName,
  );
  return sortedTrainers.flatMap((trainer) => {
    const canBook = canManageSchedule(viewer, trainer.id);
    const column = {
      id: trainer.id,
      title: trainer.displayName,
      entries: entries.filter(({ trainerProfileId }) => trainerProfileId === trainer.id),
      unavailableRanges: listTrainerUnavailability(schedule, trainer, date),
      prefill: canBook ? { date, trainerProfileId: trainer.id } : null,
    };
    return isMember(trainer) || column.entries.length > 0 ? [column] : [];
  });
}

function listVenueColumns({ date, entries, schedule, viewer }: BoardDay): BoardColumn[] {
  return schedule.venues
    .filter(({ offSite }) => !offSite)
    .map((venue) => ({
      id: venue.id,
      title: venue.name,
      entries: entries.filter(({ venueId }) => venueId === venue.id),
      unavailableRanges: listVenueUnavailability(schedule, venue.id, date),
      prefill: isClient(viewer) ? null : { date, venueId: venue.id },
    }));
}

/** Lists every lesson horse, and then the members' horses that are booked on the date. */
function listHorseColumns({ date, entries, records, schedule }: BoardDay): BoardColumn[] {
  const bookedIds = new Set(entries.map(({ horseId }) => horseId));
  const [lessonHorses, memberHorses] = partition(listHorses(records), (horse) =>
    isLessonHorse(records, horse),
  );
  return [...lessonHorses, ...memberHorses.filter(({ id }) => bookedIds.has(id))].map((horse) => ({
    id: horse.id,
    title: horse.name,
    entries: entries.filter(({ horseId }) => horseId === horse.id),
    unavailableRanges: listHorseUnavailability(schedule, horse.id, date),
    prefill: { date, horseId: horse.id },
  }));
}
