import { expect } from "@playwright/test";

import { addDelegate } from "../support/delegates";
import { test } from "../support/fixtures";
import { verifyEmail } from "../support/onboarding";
import { generateEmail } from "../support/server";

test("a second parent accepts a code, and loses the profile at once when revoked", async ({
  openPhone,
  server,
}) => {
  const { client } = await server.createStaffedBarn();
  const email = generateEmail();
  const holderPhone = await openPhone(client);
  await holderPhone.getButton("Menu").click();
  await holderPhone.getButton("More tools").click();
  await holderPhone.getButton("Share this profile").click();
  await holderPhone.getButton("Invite someone").click();
  const code = await holderPhone.getText(/^\w{5}-\w{5}$/).innerText();
  await holderPhone.getButton("Close").click();

  const phone = await openPhone();
  await phone.getButton("More options").click();
  await phone.getButton("Use a shared profile").click();
  await verifyEmail(phone, server, email);
  await phone.getField("Invitation code").fill(code.toLowerCase());
  await phone.getButton("Add the profile").click();
  await expect(phone.getButton(/Emma.*Switch profile/)).toBeVisible();

  await holderPhone.getButton(email).click();
  await holderPhone.getButton("Stop sharing").click();
  await expect(phone.getText(/is no longer shared with you/)).toBeVisible();
});

test("a barn changes owner, and the new owner can delete it", async ({ openPhone, server }) => {
  const owner = await server.createBarn();
  const buyer = await addDelegate(server, owner);
  const [ownerPhone, buyerPhone] = [await openPhone(owner), await openPhone(buyer)];
  await buyerPhone.openRoute({ name: "Settings", params: undefined });

  await ownerPhone.openRoute({ name: "Sharing", params: undefined });
  await ownerPhone.getButton(buyer.email).click();
  await ownerPhone.getButton("Hand over the barn").click();
  await expect(ownerPhone.getText("Shared with you")).toBeVisible();

  await buyerPhone.getButton("Delete this barn").click();
  await expect(ownerPhone.getText(/Maple Stables has been deleted/)).toBeVisible();
  expect(await server.sendAs(buyer, "GET", "/profiles")).toEqual([]);
});

test("a profile that was added elsewhere appears in the switcher", async ({
  openPhone,
  server,
}) => {
  const { owner, client } = await server.createStaffedBarn();
  const phone = await openPhone(client);

  await server.joinBarn(owner, "client", "Jack Ward", client.email);
  await phone.getButton("Switch profile").click();

  await expect(phone.getText("Jack Ward")).toBeVisible();
});
