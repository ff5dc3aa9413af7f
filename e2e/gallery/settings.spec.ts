import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { captureScreenAt } from "./capture";
import { test } from "../support/fixtures";
import type { Phone } from "../support/phone";

type RouteName = "Menu" | "Tools" | "Settings" | "Subscription" | "Inbox" | "Help";

async function captureRoute(phone: Phone, name: RouteName, variant: string, expectedText: string) {
  await phone.openRoute({ name, params: undefined });
  await captureScreenAt(phone, expectedText, `settings/${name.toLowerCase()}-${variant}`);
}

test("menu and inbox", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Emma Ward"));
  await captureRoute(phone, "Menu", "client-filled", "Sign up");
  await captureRoute(phone, "Inbox", "client-filled", "Today");
  await phone.signInAs(getLogin("Emma Ward", "Fox Hollow Farm"));
  await captureRoute(phone, "Menu", "client-pending", "Sign up");
  await captureRoute(phone, "Inbox", "client-empty", "No messages yet");
  await captureRoute(phone, "Subscription", "client-pending", "Nothing to pay yet");
  await phone.signInAs(getLogin("Sarah Cole"));
  await captureRoute(phone, "Menu", "trainer-filled", "Sign up");
  await phone.signInAs(getLogin("Maple Stables"));
  await captureRoute(phone, "Menu", "barn-filled", "Sign up");
  await captureRoute(phone, "Tools", "barn-filled", "In use");
  await captureRoute(phone, "Inbox", "barn-filled", "Today");
  await captureRoute(phone, "Settings", "barn-filled", "Email updates");
});

test("settings and help", async ({ server, openPhone }) => {
  const owner = await server.createBarn("Whispering Pines Equestrian Center and Riding Academy");
  const client = await server.joinBarn(owner, "client", "Alexandria Featherstonehaugh-Montgomery");
  const phone = await openPhone(client);
  const notificationSwitch = phone.page.getByRole("switch", { name: /^Notifications/ });
  await captureRoute(phone, "Settings", "client-long-names", "Email updates");
  await phone.changeDevSettings({ isPushAllowed: false });
  await notificationSwitch.click();
  await captureScreenAt(phone, "block notifications", "settings/settings-client-denied");
  await phone.changeDevSettings({ isPushAllowed: true });
  await notificationSwitch.click();
  await expect(phone.getText("2 hours before")).toBeVisible();
  await captureScreenAt(phone, /^Tackboard \d/, "settings/settings-client-scrolled");
  await phone.setAirplaneMode(true);
  await captureRoute(phone, "Settings", "client-offline", "when you have signal");
  await captureRoute(phone, "Subscription", "client-offline", "You need signal");
  await captureRoute(phone, "Help", "client-topics", "Good to know");
  await phone.getButton("Privacy").click();
  await captureScreenAt(phone, "Where is my data?", "settings/help-client-privacy");
});

test("a barn that uses no tool", async ({ server, openPhone }) => {
  const phone = await openPhone((await server.createStaffedBarn()).owner);
  await phone.getButton("Hide").click();
  await captureScreenAt(phone, "Show the set-up steps", "settings/home-barn-checklist-hidden");
  await captureRoute(phone, "Menu", "barn-new", "Sign up");
  await captureRoute(phone, "Tools", "barn-new", "Levels");
  await phone.openRoute({ name: "HelpTopic", params: { topicId: "tools" } });
  await captureScreenAt(phone, "Where do I find them?", "settings/help-barn-tools");
});

test("a trainer of two barns", async ({ server, openPhone }) => {
  const { trainer } = await server.createStaffedBarn();
  const otherOwner = await server.createBarn("Oak Ridge");
  await server.addTrainer(otherOwner, "Sarah Cole", trainer.email);
  const phone = await openPhone(trainer);
  await captureRoute(phone, "Settings", "trainer-two-barns", "Each barn sees");
});

test("subscription", async ({ server, openPhone }) => {
  const { owner, client } = await server.createStaffedBarn();
  const phone = await openPhone(owner);
  await captureRoute(phone, "Subscription", "barn-trial", "30 free days left");
  await phone.getButton("Subscribe monthly").click();
  await captureScreenAt(phone, "Thank you", "settings/subscription-barn-paid-in-trial");
  await phone.getButton("Change plan").click();
  await captureScreenAt(phone, "Current plan", "settings/subscription-barn-plan-change");

  const ownerTrainer = { id: randomUUID(), displayName: "Ann Maple", offersLessons: true };
  await server.sendAs(owner, "POST", "/memberships/owner-trainer", ownerTrainer);
  await phone.signInAs({ ...owner, profileId: ownerTrainer.id });
  await captureRoute(phone, "Subscription", "trainer-covered", "Covered by the barn");

  await server.changeAccess(client, { trialDays: -1 });
  await phone.signInAs(client);
  await captureRoute(phone, "Subscription", "client-read-only", "Free trial ended");
  await phone.changeDevSettings({ billingOutcome: "failed" });
  await phone.getButton("Subscribe monthly").click();
  await captureScreenAt(phone, "Retry", "settings/subscription-client-error");
  await server.changeAccess(client, { trialDays: -1, subscriptionDays: 200 });
  await captureRoute(phone, "Subscription", "client-active", "Active until");
  await server.changeAccess(owner, { trialDays: -40, subscriptionDays: -1 });
  await captureRoute(phone, "Subscription", "client-barn-paused", "restart the barn");
  await phone.changeDevSettings({ billingOutcome: "unavailable" });
  await phone.signInAs(owner);
  await captureRoute(phone, "Subscription", "barn-without-billing", "Email us to");
});

test.describe("a 24-hour clock and day-first dates", () => {
  test.use({ locale: "en-GB" });

  test("inbox, subscription and member", async ({ server, openPhone }) => {
    const emma = (await server.createSampleBarns())("Emma Ward");
    const phone = await openPhone(emma);
    await captureRoute(phone, "Inbox", "client-en-gb", "Today");
    await captureRoute(phone, "Subscription", "client-en-gb", "Your free trial ends");
    await phone.openRoute({ name: "MemberDetail", params: { profileId: emma.profileId } });
    await captureScreenAt(phone, "Coming up", "settings/member-client-en-gb");
  });
});

test("error screen", async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createBarn());
  // An invalid clock makes every screen that shows a date throw.
  await phone.page.evaluate(() => window.tackboard?.runtime.store.setState({ clockMs: NaN }));
  await phone.openRoute({ name: "Inbox", params: undefined });
  await captureScreenAt(phone, "Something went wrong", "settings/crash-barn-error");
});
