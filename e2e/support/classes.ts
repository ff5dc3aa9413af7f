import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import type { NewGroupClass } from "@/types/api.generated";

import { getBarnDate, getNextWeekday } from "./dates";
import type { Phone } from "./phone";
import type { Login, Server } from "./server";

/** The trainer's class for four riders next Tuesday from 11:00 to 12:00. */
export function buildGroupClass(
  trainer: Login,
  overrides: Partial<NewGroupClass> = {},
): NewGroupClass {
  return {
    id: randomUUID(),
    title: "Pony club",
    trainerProfileId: trainer.profileId,
    categoryId: null,
    venueId: null,
    offSiteText: null,
    date: getNextWeekday(2),
    start: "11:00",
    end: "12:00",
    capacity: 4,
    ...overrides,
  };
}

/** Opens the class named `title` that is `dayCount` days from today. */
export async function openSampleClass(
  phone: Phone,
  server: Server,
  login: Login,
  title: string,
  dayCount: number,
) {
  const { groupClasses } = await server.pullSnapshot(login);
  const date = getBarnDate(dayCount);
  const groupClass = groupClasses.find((other) => other.title === title && other.date === date);
  if (!groupClass) throw new Error(`no class has title ${title} and date ${date}`);
  await phone.openRoute({ name: "GroupClassDetail", params: { groupClassId: groupClass.id } });
  await expect(phone.page.getByRole("heading", { name: title })).toBeVisible();
}

/** Selects the riders in the open rider sheet, closes it, and picks each rider's horse. */
export async function pickRegularRiders(phone: Phone, horsesByRider: Record<string, string>) {
  for (const name of Object.keys(horsesByRider)) {
    await phone.page.getByRole("checkbox", { name }).click();
  }
  await phone.getButton(/^Done/).click();
  for (const [riderName, horseName] of Object.entries(horsesByRider)) {
    await phone.pickOption(`Horse for ${riderName}`, horseName);
  }
}
