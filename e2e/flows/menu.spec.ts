import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { getNextWeekday } from "../support/dates";
import { test } from "../support/fixtures";
import { PHONE_SIZES } from "../support/phone";

for (const role of ["owner", "trainer", "client"] as const) {
  test(`the ${role}'s menu fits each phone, with every tool in use`, async ({
    server,
    openPhone,
  }) => {
    const barn = await server.createStaffedBarn();
    const lessonPackage = {
      id: randomUUID(),
      clientProfileId: barn.client.profileId,
      kind: "lesson",
      bookingCount: 10,
      startDate: getNextWeekday(1),
    } as const;
    await server.pushMutations(
      barn.owner,
      { type: "saveBookingPolicy", payload: { maxDaysAhead: 30 } },
      { type: "saveLevel", payload: { id: randomUUID(), name: "Beginner", rank: 1 } },
      { type: "savePackage", payload: lessonPackage },
    );
    const phone = await openPhone(barn[role]);

    await phone.getButton("Menu").click();

    for (const size of PHONE_SIZES) {
      await phone.setSize(size);
      const lastRow = await phone
        .getButton("More tools")
        .evaluate((row) => row.getBoundingClientRect());
      expect(lastRow.bottom).toBeLessThan(size.height - size.insets.bottom);
    }
  });
}
