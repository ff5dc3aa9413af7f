import { randomUUID } from "node:crypto";

import type { DayRole } from "@/components/calendar/DayCell";
import { shiftTime } from "@/lib/core/dates";

import { createLesson } from "./lessons";
import type { Phone } from "./phone";
import type { Login, Server, StaffedBarn } from "./server";

function formatDate(date: string, options: Intl.DateTimeFormatOptions) {
  return new Date(date).toLocaleDateString("en-US", { ...options, timeZone: "UTC" });
}

export function getFreeTimes({ page }: Phone) {
  return page.getByRole("radiogroup", { name: "Free times" }).getByRole("radio");
}

export function getBookButton(phone: Phone) {
  return phone.getButton(/^Book (\d|\w{3},)/);
}

/** Returns a date's cell in the month calendar, which must show its month or the one before. */
export async function findCalendarDay(phone: Phone, date: string, role: DayRole = "checkbox") {
  const monthName = await phone.page.getByRole("heading", { name: /^\w+ \d{4}$/ }).textContent();
  if (monthName !== formatDate(date, { month: "long", year: "numeric" })) {
    await phone.getButton("Next month").click();
  }
  const label = formatDate(date, { weekday: "long", month: "long", day: "numeric" });
  // The week strip under a date sheet has radios of the same names.
  return phone.page.getByRole(role, { name: new RegExp(`^${label}(,|$)`) }).last();
}

export async function pickLessonDate(phone: Phone, date: string) {
  await phone.getButton("Pick a date").click();
  await (await findCalendarDay(phone, date, "radio")).click();
}

/** Books an hour of the trainer's time for a new client. */
export async function bookOtherClient(
  server: Server,
  { owner, trainer }: Omit<StaffedBarn, "client">,
  date: string,
  start: string,
) {
  const client = await server.joinBarn(owner, "client", "Leo Grant");
  await createLesson(
    server,
    { owner, trainer, client },
    { date, start, end: shiftTime(start, 60) },
  );
}

export async function createHorse(server: Server, owner: Login, name: string) {
  const id = randomUUID();
  await server.pushMutations(owner, {
    type: "saveHorse",
    payload: { id, name, ownerProfileId: owner.profileId },
  });
  return id;
}

/** Sets the trainer's horse limit to 2, and books two of the barn's horses on `date`. */
export async function fillTrainingDay(
  server: Server,
  { owner, trainer }: Omit<StaffedBarn, "client">,
  date: string,
) {
  const trainerProfileId = trainer.profileId;
  await server.pushMutations(owner, {
    type: "saveHorseLimit",
    payload: { trainerProfileId, perDay: 2 },
  });
  for (const name of ["Biscuit", "Clover"]) {
    const horseId = await createHorse(server, owner, name);
    await server.createBookings(owner, {
      id: randomUUID(),
      kind: "training",
      trainerProfileId,
      clientProfileId: owner.profileId,
      horseId,
      date,
    });
  }
}
