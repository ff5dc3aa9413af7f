import { buildGroupClass } from "./classes";
import type { Phone } from "./phone";
import type { Server, StaffedBarn } from "./server";

/** Creates "Jumping" on the next Tuesday, and returns the parameters of its routes. */
export async function createJumpingClass(server: Server, { trainer }: StaffedBarn) {
  const groupClass = buildGroupClass(trainer, { title: "Jumping" });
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
