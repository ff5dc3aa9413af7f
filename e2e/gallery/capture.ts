import type { Page } from "@playwright/test";
import { readFile } from "node:fs/promises";

import type { Phone } from "../support/phone";

// The last variant is the default one, so that the test continues in it.
const COLOR_SCHEMES = ["dark", "light"] as const;
const PHONE_SIZES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
// The printable area of a Letter page, in CSS pixels.
const PAGE_SIZE = { width: 755, height: 995 };

/** Saves `screenshots/<name>.png`, which shows the screen in each size and theme side by side. */
export async function captureScreen({ page }: Phone, name: string, sizes = PHONE_SIZES) {
  const session = await page.context().newCDPSession(page);
  const images: Buffer[] = [];
  for (const { insets, ...viewport } of sizes) {
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForLayout(page);
      images.unshift(
        await page.screenshot({ style: '[aria-label="Dev panel"] { visibility: hidden }' }),
      );
    }
  }

  const sheet = await page.context().newPage();
  const imageTags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString("base64")}">`,
  );
  await sheet.setContent(
    `<main style="display: inline-flex; align-items: start; gap: 12px; padding: 12px; background: #94a3b8">${imageTags.join("")}</main>`,
  );
  await sheet.locator("main").screenshot({ path: `screenshots/${name}.png` });
  await sheet.close();
}

/** Captures the screen once `text` has appeared and is in view. */
export async function captureScreenAt(phone: Phone, text: string | RegExp, name: string) {
  await phone.getText(text).first().scrollIntoViewIfNeeded();
  await captureScreen(phone, name);
}

/** Shares the open print sheet, and captures its document in `page`. */
export async function capturePrintedPage(phone: Phone, page: Page, name: string) {
  const download = phone.page.waitForEvent("download");
  await phone.getButton("Share as PDF").click();
  await page.setViewportSize(PAGE_SIZE);
  await page.setContent(await readFile(await (await download).path(), "utf8"));
  await page.screenshot({ path: `screenshots/${name}.png`, fullPage: true });
}

/** Safe area insets reach the app at the end of a CSS transition, and it renders a frame later. */
function waitForLayout(page: Page) {
  return page.evaluate(async () => {
    const transitions = document
      .getAnimations()
      .filter((animation) => animation.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(transitions.map((animation) => animation.finished));
    for (let frameIndex = 0; frameIndex < 3; frameIndex++) await new Promise(requestAnimationFrame);
  });
}
