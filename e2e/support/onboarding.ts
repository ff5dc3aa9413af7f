import { expect } from "@playwright/test";

import type { Phone } from "./phone";
import type { Server } from "./server";

/** Submits the Email screen, and returns the code from the message that arrives over SMTP. */
export async function requestEmailCode(phone: Phone, server: Server, email: string) {
  async function listCodes() {
    const messages = await server.listEmails(email);
    return messages.flatMap(({ body }) => /\b\d{6}\b/.exec(body) ?? []);
  }

  const previousCodes = await listCodes();
  await phone.getField("Email").fill(email);
  await phone.getButton("Send code").click();
  await expect.poll(listCodes).toHaveLength(previousCodes.length + 1);
  const [code = ""] = await listCodes();
  return code;
}

/** Completes the Email and Code screens. */
export async function verifyEmail(phone: Phone, server: Server, email: string) {
  await phone.getField("Six-digit code").fill(await requestEmailCode(phone, server, email));
}

export async function submitJoinForm(phone: Phone, joinCode: string, displayName: string) {
  await phone.getField("Join code").fill(joinCode);
  await phone.getField("Your name").fill(displayName);
  await phone.getButton("Join barn").click();
}
