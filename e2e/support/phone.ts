import { type CDPSession, expect, type Page } from "@playwright/test";
import { readFile } from "node:fs/promises";

import type { MutationDraft } from "@/types/mutations";
import type { StackRoute } from "@/types/routes";

import type { Login } from "./server";
import type { DevSettings } from "../../dev/app/dev-store";

export const PHONE_SIZES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];

/** One installation of the app. Its queries skip the screens that lie under the current one. */
export class Phone {
  private devToolsSession?: CDPSession;

  constructor(readonly page: Page) {}

  getText(text: string | RegExp) {
    return this.page
      .getByText(text)
      .filter({ visible: true })
      .and(this.page.locator(":not([aria-hidden=true] *)"));
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole("button", { name });
  }

  getField(name: string) {
    return this.page.getByRole("textbox", { name });
  }

  openTab(name: string) {
    return this.page.getByRole("tab", { name }).click();
  }

  async pickOption(pickerName: string | RegExp, optionName: string | RegExp) {
    await this.getButton(pickerName).click();
    await this.page.getByRole("radio", { name: optionName }).click();
  }

  async pickTime(rowName: string, time: string) {
    await this.getButton(rowName).click();
    await this.page.getByLabel("Time picker").fill(time);
    await this.getButton("Set time").click();
  }

  /** Taps a button that shares, prints or dials, and returns what the preview downloads for it. */
  async readDownload(buttonName: string) {
    const download = this.page.waitForEvent("download");
    await this.getButton(buttonName).click();
    return readFile(await (await download).path(), "utf8");
  }

  /** Opens a screen on top of Home, after closing any others. */
  openRoute(route: StackRoute) {
    return this.page.evaluate((target) => {
      const runtime = window.tackboard?.runtime;
      return runtime?.activateProfile(
        runtime.store.getState().activation?.session.profileId ?? "",
        target,
      );
    }, route);
  }

  /** Signs in as the dev panel does, and waits until the profile's first pull has ended. */
  async signInAs(login: Login) {
    await this.page.evaluate(
      ({ email, profileId }) => window.tackboard?.signInAs(email, profileId),
      login,
    );
    await expect(this.page.getByRole("tablist")).toBeVisible();
    await expect(this.page.getByRole("progressbar", { name: "Loading" })).toBeHidden();
  }

  /** Queues changes for the active profile without going through a form. */
  enqueueMutations(...drafts: MutationDraft[]) {
    return this.page.evaluate(
      (values) =>
        window.tackboard?.runtime.store.getState().activation?.session.enqueueMutations(...values),
      drafts,
    );
  }

  /** Lets the server handle the next request to `path`, whose response then never arrives. */
  loseNextResponse(path: string) {
    return this.page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
  }

  async setSize({ insets, ...viewport }: (typeof PHONE_SIZES)[number]) {
    this.devToolsSession ??= await this.page.context().newCDPSession(this.page);
    await this.devToolsSession.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await this.page.setViewportSize(viewport);
    await this.waitForLayout();
  }

  /** Safe area insets reach the app at the end of a CSS transition, and it renders a frame later. */
  waitForLayout() {
    return this.page.evaluate(async () => {
      const transitions = document
        .getAnimations()
        .filter((animation) => animation.effect?.getTiming().iterations !== Infinity);
      await Promise.allSettled(transitions.map((animation) => animation.finished));
      for (let frameIndex = 0; frameIndex < 3; frameIndex++)
        await new Promise(requestAnimationFrame);
    });
  }

  changeDevSettings(settings: Partial<DevSettings>) {
    return this.page.evaluate((changes) => window.tackboard?.devStore.setState(changes), settings);
  }

  /** Cuts the browser's network, and tells the app as the phone's system would. */
  async setAirplaneMode(isAirplaneMode: boolean) {
    await this.page.context().setOffline(isAirplaneMode);
    await this.changeDevSettings({ isAirplaneMode });
  }
}
