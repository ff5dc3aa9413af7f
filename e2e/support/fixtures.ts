import { type BrowserContext, expect, test as baseTest } from "@playwright/test";

import { Phone } from "./phone";
import { API_PORT } from "./ports";
import { type Login, Server } from "./server";

interface Fixtures {
  apiPort: number;
  server: Server;
  /** Installs the app on a new phone, which accepts every confirmation dialog. */
  openPhone: (login?: Login) => Promise<Phone>;
}

export const test = baseTest.extend<Fixtures>({
  apiPort: [API_PORT, { option: true }],

  server: ({ request, apiPort }, provide) =>
    provide(new Server(request, `http://127.0.0.1:${apiPort}`)),

  async openPhone({ browser, server }, provide) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (login) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => uncaughtErrors.push(error));
      page.on("dialog", (dialog) => dialog.accept());
      await page.goto(`/?apiUrl=${server.url}`);
      await page.waitForFunction(() => window.tackboard !== undefined);
      const phone = new Phone(page);
      if (login) await phone.signInAs(login);
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
