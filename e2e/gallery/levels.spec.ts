import { captureScreen, captureScreenAt } from "./capture";
import { createHorse, pickLessonDate } from "../support/booking";
import { getBarnDate } from "../support/dates";
import { test } from "../support/fixtures";
import { createJumpingClass } from "../support/levels";

test("levels", async ({ openPhone, server }) => {
  const barn = await server.createStaffedBarn();
  const phone = await openPhone(barn.owner);
  await phone.openRoute({ name: "Levels", params: undefined });
  await captureScreen(phone, "levels/levels-barn-empty");
  await phone.getButton("Use the starter set").click();
  await phone.pickOption("Emma Ward", "Novice");
  await captureScreen(phone, "levels/levels-barn");
  await phone.getButton(/^Novice/).click();
  await captureScreen(phone, "levels/level-barn-editing");
  await phone.getButton("Save level").click();
  await phone.openRoute({ name: "MemberDetail", params: { profileId: barn.client.profileId } });
  await captureScreen(phone, "levels/member-barn");
  await phone.openRoute({ name: "EditHorse", params: {} });
  await phone.pickOption("Minimum level", "Advanced and up");
  await captureScreen(phone, "levels/horse-barn-editing");
});

test("a class with a minimum level", async ({ openPhone, server }) => {
  const barn = await server.createStaffedBarn();
  const params = await createJumpingClass(server, barn);
  const phone = await openPhone(barn.owner);
  await phone.openRoute({ name: "Levels", params: undefined });
  await phone.getButton("Use the starter set").click();
  await phone.pickOption("Emma Ward", "Novice");
  await phone.openRoute({ name: "EditGroupClass", params });
  await phone.pickOption("Who can sign up", "All clients");
  await phone.pickOption("Minimum level", "Intermediate and up");
  await captureScreenAt(phone, "Minimum level", "levels/class-barn-editing");
  await phone.getButton(/^Save/).click();
  await phone.openRoute({ name: "GroupClassDetail", params });
  await phone.getButton("Add a rider").click();
  await phone.pickOption("Tap to choose", "Emma Ward");
  await captureScreen(phone, "levels/class-barn-warning");
  await phone.getButton("Add to this class").click();
  await phone.getButton("Add to this class").waitFor({ state: "hidden" });
  await captureScreen(phone, "levels/class-barn-roster");

  const newcomer = await openPhone(await server.joinBarn(barn.owner, "client", "Leo Grant"));
  await newcomer.openTab("Lesson");
  await captureScreen(newcomer, "levels/lesson-client-open-classes");
  await newcomer.getButton("Jumping").click();
  await captureScreen(newcomer, "levels/class-client-level-too-low");
});

test("booking rules", async ({ openPhone, server }) => {
  const { owner, trainer, client } = await server.createStaffedBarn();
  await createHorse(server, client, "Juniper");
  await server.pushMutations(
    owner,
    {
      type: "saveBookingPolicy",
      payload: { minNoticeHours: 48, maxDaysAhead: 14, maxUpcomingLessons: 3 },
    },
    {
      type: "saveContactDetails",
      payload: { profileId: trainer.profileId, phone: "(845) 555-0142" },
    },
  );
  const ownerPhone = await openPhone(owner);
  await ownerPhone.openRoute({ name: "BookingRules", params: undefined });
  await captureScreen(ownerPhone, "levels/rules-barn");

  const phone = await openPhone(client);
  await phone.openTab("Lesson");
  await pickLessonDate(phone, getBarnDate(15));
  await captureScreen(phone, "levels/lesson-client-too-far-ahead");
  await phone.openTab("Training");
  await phone.getText("Book at least").scrollIntoViewIfNeeded();
  await captureScreen(phone, "levels/training-client-limits");
});
