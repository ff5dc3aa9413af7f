import { getLoadLevel } from "@/lib/horses/workload";
import { MONDAY } from "@/testing/dates";

test.each([
  [0, 2, false, "idle"],
  [1, 2, false, "available"],
  [5, null, false, "available"],
  [2, 2, false, "full"],
  [3, 2, false, "exceeded"],
  [0, 2, true, "resting"],
  [1, 2, true, "exceeded"],
])(
  "%i of %s rides with isResting %s is %s",
  (rideCount, maxRideCount, isResting, expectedLevel) => {
    expect(getLoadLevel({ date: MONDAY, rideCount, maxRideCount, isResting })).toBe(expectedLevel);
  },
);
