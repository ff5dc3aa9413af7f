import {
  countTrainingDays,
  getHorseLimit,
  isTrainerAway,
  listBarnIntervals,
  listEntries,
  type Schedule,
} from "@/lib/booking-rules/schedule";

export interface TrainingLoad {
  horseCount: number;
  /** 0 on a date when the barn is closed or the trainer is away. */
  limit: number;
}

export function getTrainingLoad(schedule: Schedule, trainerId: string, date: string): TrainingLoad {
  const isDayOff =
    isTrainerAway(schedule, trainerId, date) || listBarnIntervals(schedule, date).length === 0;
  return {
    horseCount: countTrainingDays(listEntries(schedule, date), trainerId),
    limit: isDayOff ? 0 : getHorseLimit(schedule, trainerId, date),
  };
}
