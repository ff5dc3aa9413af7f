import { captureScreen } from "./capture";
import { setBarnClock } from "../support/clock";
import { getBarnDate } from "../support/dates";
import { test } from "../support/fixtures";

test("the barn suggests horses for a busy week", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns({ isBusy: true });
  const phone = await openPhone(getLogin("Maple Stables"));
  async function captureWithText(text: string | RegExp, name: string) {
    await phone.getText(text).first().waitFor();
    await captureScreen(phone, `horses/${name}`);
  }
  await setBarnClock(phone, "08:00");
  await phone.getButton(/riders need a horse/).click();
  await captureWithText("Next 7 days", "riders-barn-filled");
  await phone.getButton("Suggest horses").click();
  await captureWithText("Whole week", "suggestions-barn-week");
  await phone.getButton("Horse for Lily Chen").click();
  await captureWithText("For Lily Chen", "picker-barn-filled");
  await phone.page.getByRole("radio", { name: "Comet" }).scrollIntoViewIfNeeded();
  await captureWithText("Bucks.", "picker-barn-above-level");
  await phone.page.getByRole("radio", { name: "Comet" }).click();
  await phone.getButton("Horse for Leo Grant").click();
  await phone.getField("Search by name").fill("no horse");
  await phone.page.getByRole("radio", { name: "No horse yet" }).click();
  await captureWithText("Left for later", "suggestions-barn-adjusted");
});

test("no rider needs a horse", async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createBarn());
  await phone.openRoute({ name: "SuggestHorses", params: { date: getBarnDate(1), period: "day" } });
  await phone.getText("Everyone has a horse").waitFor();
  await captureScreen(phone, "horses/suggestions-barn-empty");
});
