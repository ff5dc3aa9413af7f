import { occupiesTrainerAndVenue } from "@/lib/booking-rules/rules";
import { formatNonZeroCounts } from "@/lib/core/text";
import type { BoardEntry, BoardRider } from "@/screens/home/board/model/entries";

export interface BoardSection {
  title: string;
  entries: BoardEntry[];
}

/** Omits a colleague's training days, which keep nobody else from booking a time. */
function listTrainingDays(entries: BoardEntry[]): BoardEntry[] {
  return entries.filter(({ kind, details }) => kind === "training" && details);
}

export function listRideSections(entries: BoardEntry[]): BoardSection[] {
  return [
    { title: "Rides", entries: entries.filter(occupiesTrainerAndVenue) },
    { title: "In training", entries: listTrainingDays(entries) },
  ];
}

export function listRiders(entries: BoardEntry[]): BoardRider[] {
  return entries.filter(occupiesTrainerAndVenue).flatMap(({ details }) => details?.riders ?? []);
}

/** Gives "14 rides · 6 in training", without what the viewer sees only as busy. */
export function summarizeEntries(entries: BoardEntry[]): string {
  const emptyClassCount = entries.filter(({ details }) => details?.riders.length === 0).length;
  const summary = formatNonZeroCounts(
    [listRiders(entries).length, "ride"],
    [listTrainingDays(entries).length, "in training", "in training"],
    [emptyClassCount, "empty class", "empty classes"],
  );
  return summary || (entries.length > 0 ? "Nothing booked with you" : "Nothing booked");
}
