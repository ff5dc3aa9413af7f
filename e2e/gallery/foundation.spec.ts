import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { captureScreen } from "./capture";
import { test } from "../support/fixtures";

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
  await expect(phone.getText("has been deleted")).toBeVisible();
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
  await phone.getButton("Review").click();
  await expect(phone.getText("Save Juniper")).toBeVisible();
  await captureScreen(phone, "foundation/unsaved-changes-client-removed");
});
