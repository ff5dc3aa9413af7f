import { fireEvent, screen } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { buildRestDay } from "@/testing/booking-builders";
import { buildProfile } from "@/testing/builders";
import { buildClassRecords } from "@/testing/class-builders";
import { NEXT_TUESDAY, TUESDAY } from "@/testing/dates";
import { pickTime, pressButton, pressControl, pickDate } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

function renderForm(overrides: Partial<BarnRecords> = {}, profileId = "owner") {
  return renderApp({
    profileId,
    records: buildClassRecords(overrides),
    route: { name: "CreateGroupClass", params: { date: TUESDAY, start: "10:00" } },
  });
}

async function addEmmaOnClover() {
  await pressButton(/Choose riders/);
  await pressControl("checkbox", /Emma Ward/);
  await pressButton(/^Done/);
  await pressButton(/^Horse for Emma Ward/);
  await pressControl("radio", /Clover/);
}

test("queues a weekly class and its seats as one mutation, with no end date", async () => {
  const { listQueuedDrafts } = await renderForm();
  fireEvent.changeText(screen.getByLabelText("Class name"), " Pony club ");
  await pressControl("switch", /Repeat/);
  await addEmmaOnClover();

  await pressButton("Create 16 classes");

  await screen.findByText("Not sent yet");
  expect(listQueuedDrafts()).toMatchObject([
    {
      payload: {
        groupClasses: Array(16).fill({ title: "Pony club", isOpenEnded: true }),
        seats: Array(16).fill({ clientProfileId: "emma", horseId: "clover", isOpenEnded: true }),
      },
    },
  ]);
});

test("repeats for the whole term from a later date that is picked after Repeat", async () => {
  await renderForm();
  await pressControl("switch", /Repeat/);
  await pressControl("switch", /No end date/);

  await pickDate(/^Date/, "2027-01-26");

  expect(screen.getByRole("button", { name: "Create 12 classes" })).toBeVisible();
});

test("names the date on which a rider's horse does not fit", async () => {
  await renderForm({ horseRestPeriods: [buildRestDay("clover", NEXT_TUESDAY)] });
  await pressControl("switch", /Repeat/);

  await addEmmaOnClover();

  expect(screen.getByText("No horse in 1 class")).toBeVisible();
  expect(screen.getByText("Emma Ward will have a spot, but not Clover")).toBeVisible();
  expect(screen.getByText("Jan 19: The horse isn’t available that day.")).toBeVisible();
});

test("disables a horse that another rider in the form has", async () => {
  await renderForm();
  await addEmmaOnClover();
  await pressButton(/Add or remove riders/);
  await pressControl("checkbox", /Leo Grant/);
  await pressButton(/^Done/);

  await pressButton(/^Horse for Leo Grant/);

  expect(screen.getByRole("radio", { name: /Clover/ })).toBeDisabled();
});

test("requires a title", async () => {
  await renderForm();

  await pressButton("Create class");

  expect(await screen.findByText("Give the class a name.")).toBeVisible();
});

test.each([
  [/Start time/, "18:00", "Sarah Cole only teaches 9 AM – 5 PM that day."],
  [/Start time/, "21:00", "The barn is only open 7 AM – 8 PM that day."],
  [/End time/, "09:30", "The end time must be after the start time."],
])("blocks saving with a reason when %s is %s", async (rowName, time, expectedMessage) => {
  await renderForm();

  await pickTime(rowName, time);

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(screen.getByRole("button", { name: "Create class" })).toBeDisabled();
});

test("offers to edit a venue that is smaller than the class", async () => {
  await renderForm();

  await pressButton("Increase Spots");

  expect(screen.getByText(/^Main arena holds 6 riders/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Edit venue" })).toBeVisible();
});

test("explains that the barn has no trainer for lessons", async () => {
  await renderForm({
    profiles: [buildProfile({ id: "sarah", role: "trainer", offersLessons: false })],
  });

  expect(screen.getByText("No trainer for lessons")).toBeVisible();
});

test("offers a trainer no choice of trainer", async () => {
  await renderForm({}, "sarah");

  expect(screen.getByRole("button", { name: "Create class" })).toBeEnabled();
  expect(screen.queryByRole("button", { name: /Trainer/ })).toBeNull();
});
