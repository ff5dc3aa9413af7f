// Minimum-cost matching of a week's lessons to horses, by augmenting paths: a rider takes a horse,
// whoever that displaces takes another, and so on until a free horse ends the path.
import { findHorseConflict } from "@/lib/booking-rules/rules";
import type { Schedule, ScheduleEntry } from "@/lib/booking-rules/schedule";
import { groupByKey } from "@/lib/core/collections";
import { hasOverlap } from "@/lib/core/intervals";

/** Exceeds any difference in workload, which costs the square of each horse's ride count. */
const USUAL_HORSE_WEIGHT = 1_000_000;
/**
 * Where lessons overlap only in part, two paths to one rider can leave different horses free, and
 * the problem is NP-hard. The search tries every path until it has this many.
 */
const EXHAUSTIVE_PATH_COUNT = 200;
const COMPLETE_PATH_KEY = "complete";

export interface Ride extends ScheduleEntry {
  horseId: string;
}

export interface HorseRequest {
  entry: ScheduleEntry;
  /** The horses that the rider may ride. The first wins a tie. */
  horseIds: string[];
  usualHorseId: string | undefined;
}

interface Matching {
  schedule: Schedule;
  requestsById: Map<string, HorseRequest>;
  /** The week's fixed and matched rides. */
  ridesByHorse: Map<string, Ride[]>;
}

interface Path {
  addedRides: Ride[];
  removedRides: Ride[];
  unmatchedRequests: HorseRequest[];
  cost: number;
}

/**
 * Returns `fixedRides` and a ride for each request that can be matched. It prefers more matches,
 * then more usual horses, then a more even workload. Earlier `requests` take precedence.
 */
export function matchHorses(
  requests: HorseRequest[],
  fixedRides: Ride[],
  schedule: Schedule,
): Ride[] {
  const matching = {
    schedule,
    requestsById: new Map(requests.map((request) => [request.entry.id, request])),
    ridesByHorse: groupByKey(fixedRides, ({ horseId }) => horseId),
  };
  const remainingRequests = [];
  for (const request of requests) {
    const path = findUsualHorsePath(request, matching);
    if (path) applyPath(path, matching);
    else remainingRequests.push(request);
  }
  for (const request of remainingRequests) {
    const path = findCheapestPath(request, matching);
    if (path) applyPath(path, matching);
  }
  return [...matching.ridesByHorse.values()].flat();
}

function findUsualHorsePath(request: HorseRequest, matching: Matching): Path | undefined {
  const horseIds = request.horseIds.filter((id) => id === request.usualHorseId);
  return extendPath(startPath({ ...request, horseIds }), matching).find(
    ({ removedRides }) => removedRides.length === 0,
  );
}

function startPath(request: HorseRequest): Path {
  return { addedRides: [], removedRides: [], unmatchedRequests: [request], cost: 0 };
}

/** Searches breadth first, extending the cheapest path to each displaced rider. */
function findCheapestPath(request: HorseRequest, matching: Matching): Path | undefined {
  const cheapestPaths = new Map<string, Path>();
  const isCheapest = (path: Path, key: string): boolean =>
    path.cost < (cheapestPaths.get(key)?.cost ?? Infinity);
  const queue = [startPath(request)];
  for (const path of queue) {
    if (!isCheapest(path, COMPLETE_PATH_KEY)) continue;
    for (const extendedPath of extendPath(path, matching)) {
      const key = getPathKey(extendedPath);
      if (isCheapest(extendedPath, key)) {
        cheapestPaths.set(key, extendedPath);
        queue.push(extendedPath);
      } else if (queue.length < EXHAUSTIVE_PATH_COUNT && !cheapestPaths.has(COMPLETE_PATH_KEY)) {
        queue.push(extendedPath);
      }
    }
  }
  return cheapestPaths.get(COMPLETE_PATH_KEY);
}

function getPathKey({ unmatchedRequests }: Path): string {
  const request = unmatchedRequests[0];
  return request ? `${request.entry.id} ${unmatchedRequests.length}` : COMPLETE_PATH_KEY;
}

/** Lists each way to give the first unmatched rider of `path` a horse. */
function extendPath(path: Path, matching: Matching): Path[] {
  const [request, ...otherRequests] = path.unmatchedRequests;
  if (!request) return [];
  const isUsual = ({ id, horseId }: Ride): boolean =>
    matching.requestsById.get(id)?.usualHorseId === horseId;
  const isMovable = (ride: Ride): boolean =>
    matching.requestsById.has(ride.id) && !path.addedRides.includes(ride);

  return request.horseIds.flatMap((horseId) => {
    const ride = { ...request.entry, horseId };
    const weekRides = listHorseRides(horseId, path, matching);
    return listDisplacements(ride, weekRides, matching.schedule)
      .filter((displacedRides) => displacedRides.every(isMovable))
      .map((displacedRides) => {
        const lostUsualCount = displacedRides.filter(isUsual).length - Number(isUsual(ride));
        const newRideCount = weekRides.length + 1 - displacedRides.length;
        const workloadCost = newRideCount ** 2 - weekRides.length ** 2;
        return {
          addedRides: path.addedRides.concat(ride),
          removedRides: path.removedRides.concat(displacedRides),
          unmatchedRequests: displacedRides
            .flatMap(({ id }) => matching.requestsById.get(id) ?? [])
            .concat(otherRequests),
          cost: path.cost + lostUsualCount * USUAL_HORSE_WEIGHT + workloadCost,
        };
      });
  });
}

/** Lists the alternative sets of `weekRides` whose removal frees the horse for `ride`. */
function listDisplacements(ride: Ride, weekRides: Ride[], schedule: Schedule): Ride[][] {
  const dayRides = weekRides.filter(({ date }) => date === ride.date);
  switch (findHorseConflict(ride, schedule, dayRides)) {
    case null:
      return [[]];
    case "horse_busy":
      return [dayRides.filter((other) => hasOverlap(other, ride))];
    case "horse_lesson_limit_reached":
      return dayRides.map((other) => [other]);
    case "horse_unavailable":
      return [];
  }
}

/** Lists the horse's rides of the week as they would be after `path`. */
function listHorseRides(horseId: string, path: Path, { ridesByHorse }: Matching): Ride[] {
  const rides = ridesByHorse.get(horseId) ?? [];
  const addedRides = path.addedRides.filter((ride) => ride.horseId === horseId);
  if (addedRides.length === 0) return rides;
  return rides.filter((ride) => !path.removedRides.includes(ride)).concat(addedRides);
}

function applyPath(path: Path, matching: Matching): void {
  for (const horseId of new Set(path.addedRides.map((ride) => ride.horseId))) {
    matching.ridesByHorse.set(horseId, listHorseRides(horseId, path, matching));
  }
}
