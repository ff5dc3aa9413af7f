import { randomUUID } from "node:crypto";

import { captureScreen, captureScreenAt } from "./capture";
import { setBarnClock } from "../support/clock";
import { getNextWeekday } from "../support/dates";
import { test } from "../support/fixtures";
import { buildLesson } from "../support/lessons";
import type { Phone } from "../support/phone";

const COMBINED_SCHEDULE = { name: "CombinedSchedule", params: undefined } as const;

async function scrollDown({ page }: Phone, distance: number) {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, distance);
}

test("Home in a busy barn", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Emma Ward"));
  await phone.getButton("Book a make-up").waitFor();
  await captureScreenAt(phone, "Turn on reminders", "home/home-client-prompt");
  await phone.getButton("Not now").click();
  await setBarnClock(phone, "14:20");
  await captureScreenAt(phone, "left in your free trial", "home/home-client-filled");
  await scrollDown(phone, 500);
  await captureScreen(phone, "home/home-client-scrolled");
  await phone.openRoute(COMBINED_SCHEDULE);
  await captureScreen(phone, "home/combined-schedule-client-filled");
  await phone.signInAs(getLogin("Jack Ward"));
  await captureScreen(phone, "home/home-client-read-only");
  await phone.signInAs(getLogin("Nora Patel"));
  await captureScreen(phone, "home/home-client-no-trainer");

  const ownerPhone = await openPhone(getLogin("Maple Stables"));
  await captureScreen(ownerPhone, "home/home-barn-filled");
  await scrollDown(ownerPhone, 620);
  await captureScreen(ownerPhone, "home/home-barn-scrolled");

  const trainerPhone = await openPhone(getLogin("Sarah Cole"));
  await captureScreen(trainerPhone, "home/home-trainer-filled");
  await server.changeAccess(getLogin("Maple Stables"), { trialDays: -1 });
  await ownerPhone.getText(/^Barn paused/).waitFor();
  await scrollDown(ownerPhone, -2000);
  await captureScreen(ownerPhone, "home/home-barn-paused");
  await trainerPhone.openRoute(COMBINED_SCHEDULE);
  await trainerPhone.getText("Tomorrow").or(trainerPhone.getText("Today")).first().waitFor();
  await scrollDown(trainerPhone, 850);
  await captureScreen(trainerPhone, "home/combined-schedule-trainer-overlap");
});

test("Home in a new barn", async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createBarn());
  await captureScreen(phone, "home/home-barn-new");

  const { owner, trainer, client } = await server.createStaffedBarn();
  await phone.signInAs(owner);
  await captureScreen(phone, "home/home-barn-almost-set-up");
  await phone.signInAs(trainer);
  await captureScreen(phone, "home/home-trainer-empty");
  await phone.openRoute(COMBINED_SCHEDULE);
  await captureScreen(phone, "home/combined-schedule-trainer-empty");
  await phone.signInAs(client);
  await captureScreen(phone, "home/home-client-empty");

  await phone.setAirplaneMode(true);
  const bookings = [3, 4].map((weekday) =>
    buildLesson({ trainer, client }, { date: getNextWeekday(weekday) }),
  );
  await phone.enqueueMutations({ type: "createBookings", payload: { bookings } });
  await captureScreen(phone, "home/home-client-unsent");
});

test("Home with long names", async ({ server, openPhone }) => {
  const owner = await server.createBarn("Whispering Willows Equestrian Centre and Riding Academy");
  const trainer = await server.addTrainer(owner, "Wilhelmina Featherstonehaugh-Cholmondeley");
  const client = await server.joinBarn(
    owner,
    "client",
    "Anastasia-Alexandrina Montgomery-Fitzgerald",
  );
  const series = { seriesId: randomUUID(), repeatWeeks: 1 } as const;
  const bookings = [3, 4].map((weekday) => ({
    ...buildLesson({ trainer, client }),
    ...series,
    date: getNextWeekday(weekday),
    offSiteText: "Saugerties International Showgrounds, north warm-up ring",
  }));
  await server.pushMutations(owner, { type: "createBookings", payload: { bookings } });

  const phone = await openPhone(client);
  await phone.getButton("Not now").click();
  await phone.getText("Add more weeks").waitFor();
  await captureScreen(phone, "home/home-client-long-names");
  await phone.signInAs(owner);
  await captureScreen(phone, "home/home-barn-long-names");
});
