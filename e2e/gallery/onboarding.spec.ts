import { expect } from "@playwright/test";

import { captureScreen } from "./capture";
import { test } from "../support/fixtures";
import { requestEmailCode, submitJoinForm, verifyEmail } from "../support/onboarding";
import { generateEmail } from "../support/server";

test("welcome and sign-in", async ({ openPhone, server }) => {
  const phone = await openPhone();
  await captureScreen(phone, "onboarding/welcome-visitor-fresh");
  await phone.getButton("I already have an account").click();
  await phone.getButton("Send code").click();
  await captureScreen(phone, "onboarding/email-visitor-invalid");
  const code = await requestEmailCode(phone, server, generateEmail());
  await phone.getField("Six-digit code").fill("482");
  await captureScreen(phone, "onboarding/code-visitor-typing");
  await phone.getField("Six-digit code").fill(code === "000000" ? "111111" : "000000");
  await expect(phone.getText("That code is wrong")).toBeVisible();
  await captureScreen(phone, "onboarding/code-visitor-wrong");
  await phone.getField("Six-digit code").fill(code);
  await expect(phone.getText("Signed in as")).toBeVisible();
  await captureScreen(phone, "onboarding/welcome-visitor-signed-in");
});

test("a restored phone without its token", async ({ openPhone, server }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Emma Ward"));
  await phone.page.evaluate(() => localStorage.clear());
  await phone.page.reload();
  await phone.getButton("Sign in").click();
  await expect(phone.getText("Never added an email?")).toBeVisible();
  await captureScreen(phone, "onboarding/email-client-signed-out");
});

test("create a barn", async ({ openPhone, server }) => {
  const phone = await openPhone();
  await phone.getButton("I run a barn").click();
  await verifyEmail(phone, server, generateEmail());
  await expect(phone.getText("Dressage")).toBeVisible();
  await captureScreen(phone, "onboarding/create-barn-barn-empty");
  await phone.getField("Website").fill("ftp://maple");
  await phone.getButton("Create barn").click();
  await captureScreen(phone, "onboarding/create-barn-barn-invalid");
  await phone.getField("Barn name").fill("Maple Stables");
  await phone.getText("Dressage").click();
  await phone.getField("Add your own").fill("Vaulting");
  await phone.getField("Website").fill("maple.example.com");
  await phone.setAirplaneMode(true);
  await phone.getButton("Create barn").click();
  await phone.getText("During your free trial").scrollIntoViewIfNeeded();
  await captureScreen(phone, "onboarding/create-barn-barn-offline");
});

test("join by code and add an email", async ({ openPhone, server }) => {
  const { joinCode } = await server.fetchBarn(await server.createBarn());
  const phone = await openPhone();
  await phone.getButton("I ride or own a horse").click();
  await captureScreen(phone, "onboarding/join-client-empty");
  await submitJoinForm(phone, "OOO111", "Emma Ward");
  await expect(phone.getText("No barn has that code")).toBeVisible();
  await captureScreen(phone, "onboarding/join-client-wrong-code");
  await submitJoinForm(phone, joinCode, "Emma Ward");
  await phone.getButton("Switch profile").click();
  await phone.getButton("Add a profile").click();
  await captureScreen(phone, "onboarding/welcome-client-add-profile");
  await phone.getButton("I’m a trainer").click();
  await captureScreen(phone, "onboarding/join-trainer-second-profile");
  await phone.getButton("Back").click();
  await phone.getButton("I run a barn").click();
  await expect(phone.getField("Email")).toBeVisible();
  await captureScreen(phone, "onboarding/email-client-create-barn");
  await phone.openRoute({ name: "Settings", params: undefined });
  await expect(phone.getButton("Add your email")).toBeVisible();
  await captureScreen(phone, "settings/settings-client-no-email");
  await phone.getButton("Add your email").click();
  await verifyEmail(phone, server, generateEmail());
  await expect(phone.getText("Email added")).toBeVisible();
  await captureScreen(phone, "onboarding/email-added-client-done");
});

test("find a barn", async ({ openPhone, server }) => {
  await server.createSampleBarns();
  const phone = await openPhone();
  await phone.getButton("I ride or own a horse").click();
  await phone.setAirplaneMode(true);
  await phone.getButton("Find a barn").click();
  await expect(phone.getButton("Retry")).toBeVisible();
  await captureScreen(phone, "onboarding/find-barn-client-offline");
  await phone.setAirplaneMode(false);
  await phone.getButton("Retry").click();
  await expect(phone.getButton("Fox Hollow Farm").first()).toBeVisible();
  await captureScreen(phone, "onboarding/find-barn-client-filled");
  await phone.getButton("Fox Hollow Farm").first().click();
  await captureScreen(phone, "onboarding/request-client-empty");
  await phone.getButton("Back").click();
  await phone.page.getByRole("searchbox").fill("Zanzibar");
  await expect(phone.getText("No listed barns match")).toBeVisible();
  await captureScreen(phone, "onboarding/find-barn-client-empty");
});

test("membership notices", async ({ openPhone, server }) => {
  const owner = (await server.createSampleBarns())("Maple Stables");
  const trainer = await server.joinBarn(owner, "trainer", "Kate Ward");
  const phone = await openPhone(trainer);
  await captureScreen(phone, "onboarding/notice-trainer-pending");
  await server.sendAs(owner, "POST", `/memberships/${trainer.profileId}/reject`);
  await expect(phone.getText("Request declined")).toBeVisible();
  await captureScreen(phone, "onboarding/notice-trainer-rejected");
  const client = await server.joinBarn(owner, "client", "Ben Ward");
  await server.sendAs(owner, "POST", `/memberships/${client.profileId}/remove`);
  await phone.signInAs(client);
  await captureScreen(phone, "onboarding/notice-client-removed");
});
