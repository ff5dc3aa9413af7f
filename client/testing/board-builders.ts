import { buildSchedule } from "@/lib/booking-rules/build-schedule";
import { listScheduleProblems } from "@/lib/bookings/problems";
import { findById } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { type BoardGrouping, listBoardColumns } from "@/screens/home/board/model/columns";
import { listBoardEntries } from "@/screens/home/board/model/entries";
import { buildProfile } from "@/testing/builders";
import { MONDAY, TUESDAY } from "@/testing/dates";

/** Returns the Board's columns for TUESDAY. */
export function buildBoardColumns(
  records: BarnRecords,
  viewerId: string,
  grouping: BoardGrouping,
  today = MONDAY,
) {
  const viewer = buildProfile(findById(records.profiles, viewerId));
  const problems = listScheduleProblems(records, viewer, { date: today, time: "08:00" });
  const entries = listBoardEntries(records, viewer, TUESDAY, problems);
  const schedule = buildSchedule(records);
  return listBoardColumns({ date: TUESDAY, today, entries, records, schedule, viewer }, grouping);
}
