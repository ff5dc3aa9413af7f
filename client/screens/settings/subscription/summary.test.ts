import { describeSubscription } from "@/screens/settings/subscription/summary";
import { buildBarn, buildProfile } from "@/testing/builders";
import { getInstantInDays, NOW_MS } from "@/testing/dates";

function buildPaidAccess(trialDays: number, subscriptionDays: number) {
  return {
    trialEndsAt: getInstantInDays(trialDays),
    subscriptionActive: subscriptionDays > 0,
    subscriptionExpiresAt: getInstantInDays(subscriptionDays),
    accessEndsAt: getInstantInDays(Math.max(trialDays, subscriptionDays)),
  };
}

test.each([
  ["in a trial", {}, "12 free days left", "ends on Jan 23, 2027"],
  ["who paid during the trial", buildPaidAccess(12, 31), "Subscribed", "runs until Jan 23, 2027"],
  ["whose trial outlasts the paid month", buildPaidAccess(30, 28), "Subscribed", "until Feb 10"],
  ["who paid", buildPaidAccess(-5, 31), "Subscribed", "Active until Feb 11, 2027."],
  ["whose subscription ended", buildPaidAccess(-40, -1), "Subscription ended", "book again"],
  ["whose trial ended", { accessEndsAt: getInstantInDays(0) }, "Free trial ended", "book again"],
  [
    "whom the barn covers",
    { trialEndsAt: null, accessEndsAt: null },
    "Covered by the barn",
    "nothing to pay",
  ],
  ["who is pending", { state: "pending" }, "Nothing to pay yet", "approves your request"],
  ["who was removed", { state: "removed" }, "Not a member", "isn’t part of Maple Stables"],
] as const)("describes a member %s", (_, overrides, expectedTitle, expectedText) => {
  const summary = describeSubscription(buildBarn(), buildProfile(overrides), NOW_MS);

  expect(summary).toEqual({ title: expectedTitle, message: expect.stringContaining(expectedText) });
});

test("gives a barn that paid during its trial the date of its listing", () => {
  const barn = buildBarn(buildPaidAccess(12, 31));

  const { message } = describeSubscription(barn, buildProfile({ role: "barn" }), NOW_MS);

  expect(message).toContain("joins the barn list on Jan 23, 2027");
});

test.each([
  ["barn", "Subscribe, and everything is back"],
  ["client", "until Maple Stables renews"],
] as const)("tells a %s profile who can restart a paused barn", (role, expectedText) => {
  const barn = buildBarn({ state: "expired" });

  const { message } = describeSubscription(barn, buildProfile({ role }), NOW_MS);

  expect(message).toContain(expectedText);
});
