import { expect } from "@playwright/test";

import { test } from "../support/fixtures";
import { createJumpingClass } from "../support/levels";

test("a class with a minimum level opens to a rider once the barn gives them that level", async ({
  openPhone,
  server,
}) => {
  const barn = await server.createStaffedBarn();
  const params = await createJumpingClass(server, barn);
  const owner = await openPhone(barn.owner);
  await owner.openRoute({ name: "Levels", params: undefined });
  await owner.getButton("Use the starter set").click();
  await expect(owner.getText("Easiest first")).toBeVisible();
  await owner.openRoute({ name: "EditGroupClass", params });
  await owner.pickOption("Minimum level", "Intermediate and up");
  await owner.getButton(/^Save/).click();

  const client = await openPhone(barn.client);
  await client.openRoute({ name: "GroupClassDetail", params });
  await expect(client.getText("This class needs a higher level")).toBeVisible();

  await owner.openRoute({ name: "MemberDetail", params: { profileId: barn.client.profileId } });
  await owner.pickOption("No level yet", "Advanced");
  await client.getButton("Take a spot").click();

  await owner.openRoute({ name: "GroupClassDetail", params });
  await expect(owner.getText("Emma Ward")).toBeVisible();
});
