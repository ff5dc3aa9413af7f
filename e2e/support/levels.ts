import { buildGroupClass } from "./classes";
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
