import { getAccess } from "@/lib/permissions";
import { describeListing, describeMemberAccess } from "@/screens/network/descriptions";
import { buildBarn, buildProfile } from "@/testing/builders";
import { getInstantInDays, NOW_MS } from "@/testing/dates";

test.each([
  { overrides: {}, expected: "Subscribe to be listed from Jan 23, 2027." },
  {
    overrides: { subscriptionActive: true },
    expected: "Will be listed on Jan 23, 2027.",
  },
  {
    overrides: { accessEndsAt: getInstantInDays(40), listed: true },
    expected: "Listed, and open to requests.",
  },
  {
    overrides: { accessEndsAt: getInstantInDays(40), state: "active" as const },
    expected: "Taken off the barn list by Tackboard. The join code still works.",
  },
  {
    overrides: { accessEndsAt: getInstantInDays(0), listed: true },
    expected: "Not listed while the barn is paused.",
  },
])("describeListing gives $expected", ({ overrides, expected }) => {
  const barn = buildBarn(overrides);

  expect(describeListing(barn, getAccess(barn, buildProfile({ role: "barn" }), NOW_MS))).toBe(
    expected,
  );
});

test.each([
  { overrides: {}, expected: "Free trial ends on Jan 23, 2027." },
  {
    overrides: { accessEndsAt: "2027-03-01T02:00:00Z" },
    expected: "Subscribed until Feb 28, 2027.",
  },
  { overrides: { accessEndsAt: getInstantInDays(-1) }, expected: "Read-only since Jan 10, 2027." },
  { overrides: { coveredByBarn: true }, expected: "Covered by the barn’s subscription." },
  { overrides: { accessEndsAt: undefined }, expected: undefined },
])("describeMemberAccess gives $expected", ({ overrides, expected }) => {
  expect(describeMemberAccess(buildBarn(), buildProfile(overrides), NOW_MS)).toBe(expected);
});
