import { expect } from "@playwright/test";

import { shiftTime } from "@/lib/core/dates";

import { openBoard } from "../support/board";
import { createHorse, pickLessonDate } from "../support/booking";
import { getNextWeekday } from "../support/dates";
import { test } from "../support/fixtures";
import { createLesson } from "../support/lessons";
import type { Phone } from "../support/phone";

async function swipeLeft({ page }: Phone, y: number) {
  const session = await page.context().newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: [{ x: 260, y }],
  });
  for (const x of [230, 190, 150, 110]) {
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [{ x, y }] });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("a swipe on the Board shows the next day", async ({ server, openPhone }) => {
  const { owner } = await server.createStaffedBarn();
  const phone = await openPhone(owner);
  await openBoard(phone);
  await pickLessonDate(phone, getNextWeekday(2));

  await swipeLeft(phone, 400);

  await expect(phone.page.getByRole("radio", { name: /^Wednesday/ })).toBeChecked();
});

test("a trainer scrolls to the last of fifteen rides", async ({ server, openPhone }) => {
  const barn = await server.createStaffedBarn();
  const date = getNextWeekday(2);
  for (let index = 0; index < 15; index++) {
    const start = shiftTime("09:00", 30 * index);
    await createLesson(server, barn, { date, start, end: shiftTime(start, 30) });
  }
  const phone = await openPhone(barn.trainer);
  await openBoard(phone);
  await pickLessonDate(phone, date);

  await phone.getButton(/^11:00/).hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 300);
    await expect(phone.getButton(/^4:00/)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("the Grid opens at the day's bookings with seven hours in view", async ({
  server,
  openPhone,
}) => {
  const barn = await server.createStaffedBarn();
  const date = getNextWeekday(2);
  await createLesson(server, barn, { date, start: "10:00", end: "11:00" });
  await createLesson(server, barn, { date, start: "16:00", end: "17:00" });
  const phone = await openPhone(barn.owner);

  await openBoard(phone, "Grid");
  await pickLessonDate(phone, date);

  await expect(phone.getButton(/^Emma.*10:00 – 11:00/)).toBeInViewport({ ratio: 1 });
  await expect(phone.getButton(/^Emma.*4:00 – 5:00/)).toBeInViewport({ ratio: 1 });
});

test("the Horses view shows twelve horses", async ({ server, openPhone }) => {
  const { owner } = await server.createStaffedBarn();
  for (const letter of "ABCDEFGHIJKL") await createHorse(server, owner, `Pony ${letter}`);
  const phone = await openPhone(owner);

  await openBoard(phone, "Horses");

  await expect(phone.getButton(/^Pony L/)).toBeInViewport({ ratio: 1 });
});

test("the Horses view opens at the hours with the most rides", async ({ server, openPhone }) => {
  const barn = await server.createStaffedBarn();
  const date = getNextWeekday(2);
  await createLesson(server, barn, { date, start: "09:00", end: "10:00" });
  await createLesson(server, barn, { date, start: "15:00", end: "16:00" });
  await createLesson(server, barn, { date, start: "16:00", end: "17:00" });
  const phone = await openPhone(barn.owner);

  await openBoard(phone, "Horses");
  await pickLessonDate(phone, date);

  await expect(phone.getButton(/^Emma.*4:00 – 5:00/)).toBeInViewport();
  await expect(phone.page.getByText("4 PM", { exact: true })).toBeInViewport();
});

test("a tablet shows eight trainers without scrolling sideways", async ({ server, openPhone }) => {
  const owner = await server.createBarn();
  for (const letter of "ABCDEFGH") await server.addTrainer(owner, `Trainer ${letter}`);
  const phone = await openPhone(owner);
  await phone.page.setViewportSize({ width: 768, height: 1024 });

  await openBoard(phone, "Grid");

  await expect(phone.getText("Trainer H")).toBeInViewport({ ratio: 1 });
});

test("another day's rides open at their top", async ({ server, openPhone }) => {
  const barn = await server.createStaffedBarn();
  const tuesday = getNextWeekday(2);
  const wednesday = getNextWeekday(3);
  for (const date of [tuesday, wednesday]) {
    for (let hour = 10; hour < 17; hour++) {
      await createLesson(server, barn, { date, start: `${hour}:00`, end: `${hour + 1}:00` });
    }
  }
  const phone = await openPhone(barn.owner);
  await phone.page.setViewportSize({ width: 320, height: 480 });
  await openBoard(phone);
  await pickLessonDate(phone, tuesday);
  await phone.getText("10:00").hover();
  await phone.page.mouse.wheel(0, 400);
  await expect(phone.getText("10:00")).not.toBeInViewport();

  await pickLessonDate(phone, wednesday);

  await expect(phone.getText("10:00")).toBeInViewport();
});
