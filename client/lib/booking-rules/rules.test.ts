import { readFileSync } from "node:fs";

import { resolvePolicyLimits } from "@/lib/booking-rules/client-limits";
import { findBookingConflict, type RuleContext } from "@/lib/booking-rules/rules";
import { groupByKey } from "@/lib/core/collections";

interface ContractCase extends Partial<RuleContext> {
  name: string;
  entry: object;
  others?: object[];
  policy?: object;
  expected: string | null;
}

const { defaults, cases } = JSON.parse(readFileSync("contract/booking-rule-cases.json", "utf8"));

test.each<ContractCase>(cases)(
  "$name",
  ({ entry, others = [], schedule, now = defaults.now, isStaff, policy, expected }) => {
    const otherEntries = others.map((other) => ({ ...defaults.entry, ...other }));
    const context = {
      schedule: {
        ...defaults.schedule,
        ...schedule,
        entriesByDate: groupByKey(otherEntries, ({ date }) => date),
      },
      now,
      policyLimits: resolvePolicyLimits({ ...defaults.policy, ...policy }, now, defaults.timeZone),
      isStaff: isStaff ?? defaults.isStaff,
    };

    expect(findBookingConflict({ ...defaults.entry, ...entry }, context)).toBe(expected);
  },
);
