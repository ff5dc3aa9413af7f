import type { Locator, Page } from "@playwright/test";

import { type Phone, PHONE_SIZES } from "../support/phone";

// The last variant is the default one, so that the test continues in it.
const COLOR_SCHEMES = ["dark", "light"] as const;
// The printable area of a Letter page, in CSS pixels.
const PAGE_SIZE = { width: 755, height: 995 };

/** Saves `screenshots/<name>.png`, which shows the screen in each size and theme side by side. */
export async function captureScreen(
  phone: Phone,
  name: string,
  sizes = PHONE_SIZES,
  target?: Locator,
) {
  const { page } = phone;
  const images: Buffer[] = [];
  for (const size of sizes) {
    await phone.setSize(size);
    if (target && (await target.isVisible())) await target.scrollIntoViewIfNeeded();
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await phone.waitForLayout();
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

/** Captures the screen once `text` has appeared, with `text` in view in each size. */
export async function captureScreenAt(phone: Phone, text: string | RegExp, name: string) {
  const target = phone.getText(text).first();
  await target.scrollIntoViewIfNeeded();
  await captureScreen(phone, name, PHONE_SIZES, target);
}

/** Shares the open print sheet, and captures its document in `page`. */
export async function capturePrintedPage(phone: Phone, page: Page, name: string) {
  await page.setViewportSize(PAGE_SIZE);
  await page.setContent(await phone.readDownload("Share as PDF"));
  await page.screenshot({ path: `screenshots/${name}.png`, fullPage: true });
}
