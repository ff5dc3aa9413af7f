import { type CsvFile, formatCsv } from "@/lib/bookings/csv";
import {
  type BookingTotals,
  convertMinutesToHours,
  type RiderTotals,
  type TrainerTotals,
} from "@/lib/credits/month-totals";

function buildTotalColumns(totals: BookingTotals): Record<string, number> {
  return {
    "Private lessons": totals.lessonCount,
    "Class spots": totals.seatCount,
    "Training days": totals.trainingDayCount,
    "No-shows": totals.noShowCount,
    "Late cancellations": totals.lateCancellationCount,
  };
}

function buildFile(
  monthStart: string,
  tableName: string,
  rows: Record<string, unknown>[],
): CsvFile {
  return {
    fileName: `tackboard-${monthStart.slice(0, 7)}-${tableName}.csv`,
    content: formatCsv(rows),
  };
}

export function buildRiderCsv(riders: RiderTotals[], monthStart: string): CsvFile {
  const hasBalances = riders.some(({ balance }) => balance);
  const rows = riders.map(({ name, balance, ...totals }) => ({
    Rider: name,
    ...buildTotalColumns(totals),
    ...(hasBalances && {
      "To bill": balance?.toBillCount,
      "Lessons left": balance?.remainingCounts.lesson,
      "Training days left": balance?.remainingCounts.training,
      "Make-ups": balance?.makeUpCount,
    }),
  }));
  return buildFile(monthStart, "by-rider", rows);
}

export function buildTrainerCsv(trainers: TrainerTotals[], monthStart: string): CsvFile {
  const rows = trainers.map((trainer) => ({
    Trainer: trainer.name,
    ...buildTotalColumns(trainer),
    "Hours taught": convertMinutesToHours(trainer.taughtMinutes),
  }));
  return buildFile(monthStart, "by-trainer", rows);
}
