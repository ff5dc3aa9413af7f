import { captureScreenAt } from "./capture";
import { setBarnClock } from "../support/clock";
import { getBarnDate } from "../support/dates";
import { test } from "../support/fixtures";

test("the barn suggests horses for a busy week", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns({ isBusy: true });
  const phone = await openPhone(getLogin("Maple Stables"));
  await setBarnClock(phone, "08:00");
  await phone.getButton(/riders need a horse/).click();
  await captureScreenAt(phone, "Next 7 days", "horses/riders-barn-filled");
  await phone.getButton("Suggest horses").click();
  await captureScreenAt(phone, "Whole week", "horses/suggestions-barn-week");
  await phone.getButton("Horse for Lily Chen").click();
  await captureScreenAt(phone, "For Lily Chen", "horses/picker-barn-filled");
  await phone.page.getByRole("radio", { name: "Comet" }).scrollIntoViewIfNeeded();
  await captureScreenAt(phone, "Bucks.", "horses/picker-barn-above-level");
  await phone.page.getByRole("radio", { name: "Comet" }).click();
  await phone.getButton("Horse for Leo Grant").click();
  await phone.getField("Search by name").fill("no horse");
  await phone.page.getByRole("radio", { name: "No horse yet" }).click();
  await captureScreenAt(phone, "Left for later", "horses/suggestions-barn-adjusted");
});

test("no rider needs a horse", async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createBarn());
  await phone.openRoute({ name: "SuggestHorses", params: { date: getBarnDate(1), period: "day" } });
  await captureScreenAt(phone, "Everyone has a horse", "horses/suggestions-barn-empty");
});
