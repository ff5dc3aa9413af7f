import { randomUUID } from "node:crypto";

import { groupByKey } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import {
  buildClassInterval,
  buildCreationPayload,
  planClassCreation,
} from "@/lib/group-classes/creation";
import type { Rider } from "@/lib/group-classes/roster";
import { buildClosedDate, buildRestDay, buildRuleContext } from "@/testing/booking-builders";
import { buildBooking, buildGroupClass } from "@/testing/builders";
import { buildClassRecords } from "@/testing/class-builders";
import { NEXT_TUESDAY, TUESDAY } from "@/testing/dates";

const REPEAT = { repeatWeeks: 1, isOpenEnded: false, untilDate: NEXT_TUESDAY } as const;
const EMMA = { clientProfileId: "emma", horseId: "clover" };
const LEO = { clientProfileId: "leo", horseId: null };

function planWeeklyClass(riders: Rider[], overrides: Partial<BarnRecords> = {}) {
  return planClassCreation(
    buildGroupClass(),
    REPEAT,
    riders,
    buildRuleContext(buildClassRecords(overrides)),
  );
}

test("plans no seat on a date that the class skips", () => {
  const { seatPlan } = planWeeklyClass([EMMA], { hoursExceptions: [buildClosedDate(TUESDAY)] });

  expect(seatPlan).toMatchObject({ accepted: [{ date: NEXT_TUESDAY }], skipped: [] });
});

test("keeps a seat without its horse on a date when the horse rests", () => {
  const { seatPlan } = planWeeklyClass([EMMA], {
    horseRestPeriods: [buildRestDay("clover", NEXT_TUESDAY)],
  });

  expect(seatPlan.accepted).toMatchObject([{ horseId: "clover" }, { horseId: null }]);
});

test("gives a horse that two riders share to the first", () => {
  const { seatPlan } = planWeeklyClass([EMMA, { ...LEO, horseId: "clover" }]);

  expect(seatPlan.accepted).toMatchObject([EMMA, LEO, EMMA, LEO]);
});

test("skips a seat on a date when its rider has another lesson", () => {
  const { seatPlan } = planWeeklyClass([EMMA], {
    bookings: [buildBooking({ trainerProfileId: "tom" })],
  });

  expect(seatPlan.skipped).toMatchObject([{ date: TUESDAY, code: "client_busy" }]);
});

test("gives the classes and each rider's seats a separate series", () => {
  const { groupClasses, seats = [] } = buildCreationPayload(
    planWeeklyClass([EMMA, LEO]),
    randomUUID,
  );

  const series = groupByKey([...groupClasses, ...seats], ({ seriesId }) => String(seriesId));
  expect([...series.values()]).toMatchObject([groupClasses, [EMMA, EMMA], [LEO, LEO]]);
});

test("ends an interval at midnight at the latest", () => {
  expect(buildClassInterval("23:30", 60)).toEqual({ start: "23:30", end: "24:00" });
});
