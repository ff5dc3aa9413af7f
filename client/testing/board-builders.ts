import { type BoardGrouping, listBoardColumns } from "@/lib/board/columns";
import { listBoardEntries } from "@/lib/board/entries";
import { buildSchedule } from "@/lib/booking-rules/build-schedule";
import { findById } from "@/lib/collections";
import type { BarnRecords, BusyBooking } from "@/lib/records";
import { generateId } from "@/services/ids";
import { buildProfile } from "@/testing/builders";
import { TUESDAY } from "@/testing/dates";

/** Someone else's lesson with Sarah on TUESDAY from 10:00 to 11:00. */
export function buildBusyBooking(overrides: Partial<BusyBooking> = {}): BusyBooking {
  return {
    id: generateId(),
    kind: "lesson",
    trainerProfileId: "sarah",
    venueId: "arena",
    groupClassId: null,
    date: TUESDAY,
    start: "10:00",
    end: "11:00",
    ...overrides,
  };
}

/** Returns the Board's columns for TUESDAY. */
export function buildBoardColumns(records: BarnRecords, viewerId: string, grouping: BoardGrouping) {
  const viewer = buildProfile(findById(records.profiles, viewerId));
  const entries = listBoardEntries(records, viewer, TUESDAY);
  const schedule = buildSchedule(records);
  return listBoardColumns({ date: TUESDAY, entries, records, schedule, viewer }, grouping);
}
