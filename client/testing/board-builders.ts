import { buildSchedule } from "@/lib/booking-rules/build-schedule";
import { listScheduleProblems } from "@/lib/bookings/problems";
import { findById } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { isStaff } from "@/lib/permissions";
import { type BoardGrouping, listBoardColumns } from "@/screens/home/board/model/columns";
import { buildBoardDay } from "@/screens/home/board/model/day";
import { buildProfile } from "@/testing/builders";
import { MONDAY, TUESDAY } from "@/testing/dates";

export function buildTuesday(
  records: BarnRecords,
  viewerId: string,
  now = { date: MONDAY, time: "08:00" },
) {
  const viewer = buildProfile(findById(records.profiles, viewerId));
  const schedule = buildSchedule(records);
  const context = { records, viewer, now, schedule, isStaff: isStaff(viewer) };
  return buildBoardDay(context, TUESDAY, listScheduleProblems(records, viewer, now));
}

/** Returns the Board's columns for TUESDAY. */
export function buildBoardColumns(
  records: BarnRecords,
  viewerId: string,
  grouping: BoardGrouping,
  today = MONDAY,
) {
  return listBoardColumns(
    buildTuesday(records, viewerId, { date: today, time: "08:00" }),
    grouping,
  );
}
