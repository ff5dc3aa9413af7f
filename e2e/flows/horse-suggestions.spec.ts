import { expect } from "@playwright/test";

import { includesDate, shiftTime } from "@/lib/core/dates";

import { createHorse, findCalendarDay } from "../support/booking";
import { getBarnDate, getNextWeekday } from "../support/dates";
import { test } from "../support/fixtures";
import { buildLesson } from "../support/lessons";
import { countTaps } from "../support/taps";

test("the barn gives a week's 39 riders a horse in 4 taps, without signal", async ({
  server,
  openPhone,
}) => {
  const owner = (await server.createSampleBarns({ isBusy: true }))("Maple Stables");
  // Which of today's lessons have ended depends on the time of the run.
  const range = { startDate: getBarnDate(1), endDate: getBarnDate(6) };
  async function countRidersWithoutHorse() {
    const { bookings } = await server.pullSnapshot(owner);
    return bookings.filter(({ date, horseId }) => includesDate(range, date) && !horseId).length;
  }
  expect(await countRidersWithoutHorse()).toBe(39);
  const phone = await openPhone(owner);
  await phone.setAirplaneMode(true);

  const tapCount = await countTaps(phone, async () => {
    await phone.getButton(/riders need a horse/).click();
    await phone.getButton("Suggest horses").click();
    await phone.getButton(/^Assign \d+ horses/).click();
  });

  expect(tapCount).toBeLessThanOrEqual(4);
  await expect(phone.getText("Everyone has a horse")).toBeVisible();
  await phone.setAirplaneMode(false);
  await expect.poll(countRidersWithoutHorse).toBe(0);
});

test("the barn rests a lame horse and swaps its five rides in 9 taps", async ({
  server,
  openPhone,
}) => {
  const barn = await server.createStaffedBarn();
  const { owner } = barn;
  const horseId = await createHorse(server, owner, "Pepper");
  await createHorse(server, owner, "Clover");
  const date = getNextWeekday(2);
  const lessons = ["09:00", "10:00", "11:00", "14:00", "15:00"].map((start) =>
    buildLesson(barn, { horseId, date, start, end: shiftTime(start, 60) }),
  );
  await server.createBookings(owner, ...lessons);
  const phone = await openPhone(owner);

  const tapCount = await countTaps(phone, async () => {
    await phone.getButton(/^Horses$/).click();
    await phone.getButton("Pepper").click();
    await phone.getButton("Add rest days").click();
    await phone.getButton("Last day").click();
    await (await findCalendarDay(phone, date, "radio")).click();
    await phone.getButton("Save rest").click();
    await phone.getButton("Swap 5 rides and save").click();
  });

  expect(tapCount).toBeLessThanOrEqual(9);
  await expect(phone.getText(/^Resting through/)).toBeVisible();
  await expect
    .poll(() => server.pullSnapshot(owner))
    .toMatchObject({
      horseRestPeriods: [{ horseId, endDate: date }],
      bookings: lessons.map(() => ({ state: "booked", horseName: "Clover" })),
    });
});
