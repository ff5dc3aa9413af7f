import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { captureScreen } from "./capture";
import { test } from "../support/fixtures";
import { submitJoinForm } from "../support/onboarding";

test("dev panel", async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createBarn());
  await phone.getButton("Dev panel").click();
  await phone.getButton("Send a test message").click();
  await expect(phone.getButton(/Emma Ward.*Maple Stables/)).toBeVisible();
  await captureScreen(phone, "foundation/dev-panel");
});

test("a profile whose barn was deleted", async ({ server, openPhone }) => {
  const { owner, client } = await server.createStaffedBarn();
  const phone = await openPhone(client);
  await server.sendAs(owner, "DELETE", "/account");
  await expect(phone.getText("How will you use it?")).toBeVisible();
  await captureScreen(phone, "foundation/welcome-client-deleted");
});

test("a member who was removed with an unsent change", async ({ server, openPhone }) => {
  const { owner, client } = await server.createStaffedBarn();
  const phone = await openPhone(client);
  await phone.setAirplaneMode(true);
  await phone.enqueueMutations({
    type: "saveHorse",
    payload: { id: randomUUID(), ownerProfileId: client.profileId, name: "Juniper" },
  });
  await server.sendAs(owner, "POST", `/memberships/${client.profileId}/remove`, {});
  await phone.setAirplaneMode(false);
  await expect(phone.getText("No longer a member")).toBeVisible();
  await expect(phone.getText("1 change didn’t go through.")).toBeVisible();
  await captureScreen(phone, "foundation/home-client-removed-unsent");
  await phone.getButton(/^Review$/).click();
  await expect(phone.getText("Save Juniper")).toBeVisible();
  await captureScreen(phone, "foundation/unsaved-changes-client-removed");
});

test("a new member's first sync", async ({ server, openPhone }) => {
  const { joinCode } = await server.fetchBarn(await server.createBarn());
  const phone = await openPhone();
  await phone.page.route(`${server.url}/sync*`, (route) => route.abort());
  await phone.getButton("I ride or own a horse").click();
  await submitJoinForm(phone, joinCode, "Emma Ward");
  await expect(phone.page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(phone, "foundation/home-client-first-sync");
});

test("records that no longer exist", async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createBarn());
  await phone.openRoute({ name: "HorseDetail", params: { horseId: randomUUID() } });
  await expect(phone.getText("No longer here")).toBeVisible();
  await captureScreen(phone, "foundation/horse-barn-missing");
  await phone.openRoute({ name: "MemberDetail", params: { profileId: randomUUID() } });
  await expect(phone.getText("Not in this barn")).toBeVisible();
  await captureScreen(phone, "foundation/member-barn-missing");
  await phone.openRoute({ name: "ExtendSeries", params: { seriesId: randomUUID() } });
  await expect(phone.getText("This repeat can’t be extended")).toBeVisible();
  await captureScreen(phone, "foundation/extend-barn-missing");
});
