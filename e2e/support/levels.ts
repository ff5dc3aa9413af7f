import { randomUUID } from "node:crypto";

import type { NewGroupClass } from "@/types/api.generated";

import { getNextWeekday } from "./dates";
import type { Phone } from "./phone";
import type { Server, StaffedBarn } from "./server";

/** Creates "Jumping" on the next Tuesday, and returns the parameters of its routes. */
export async function createJumpingClass(server: Server, { trainer }: StaffedBarn) {
  const groupClass: NewGroupClass = {
    id: randomUUID(),
    title: "Jumping",
    trainerProfileId: trainer.profileId,
    categoryId: null,
    venueId: null,
    offSiteText: null,
    date: getNextWeekday(2),
    start: "16:00",
    end: "17:00",
    capacity: 4,
  };
  await server.pushMutations(trainer, {
    type: "createGroupClasses",
    payload: { groupClasses: [groupClass] },
  });
  return { groupClassId: groupClass.id };
}

export async function pickOption(phone: Phone, trigger: string, option: string) {
  await phone.getButton(trigger).click();
  await phone.page.getByRole("radio", { name: option }).click();
}
