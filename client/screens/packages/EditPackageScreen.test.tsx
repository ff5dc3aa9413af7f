import { screen, waitFor } from "@testing-library/react-native";

import { buildBooking, buildRecords } from "@/testing/builders";
import { buildPackage } from "@/testing/credit-builders";
import { MONDAY } from "@/testing/dates";
import { pickOption, pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const NEW_FIELDS = {
  id: expect.any(String),
  clientProfileId: "emma",
  kind: "lesson",
  startDate: MONDAY,
  note: "",
};

async function openNewForm() {
  const app = await renderApp({
    profileId: "owner",
    route: { name: "Packages", params: undefined },
  });
  await pickOption(/Add a package or tuition/, /Emma Ward/);
  return app;
}

function openStoredForm(packages = [buildPackage({ id: "package", isPaid: false })]) {
  const params = { clientProfileId: "emma", prepaymentId: "package" };
  return renderApp({
    profileId: "owner",
    records: buildRecords({ packages }),
    route: { name: "EditPackage", params },
  });
}

test("gives a client a package", async () => {
  const { listQueuedDrafts } = await openNewForm();

  await pressButton("Save package");

  const payload = { ...NEW_FIELDS, endDate: null, bookingCount: 10, isPaid: false };
  await waitFor(() => expect(listQueuedDrafts()).toEqual([{ type: "savePackage", payload }]));
});

test("lists a new package as not marked paid", async () => {
  await openNewForm();

  await pressButton("Save package");

  expect(await screen.findByText("10 lessons left · not marked paid")).toBeVisible();
});

test("puts a client on tuition to the end of the month", async () => {
  const { listQueuedDrafts } = await openNewForm();

  await pressControl("radio", "Monthly tuition");
  await pressControl("switch", "Has a last day");
  await pressButton("Save tuition");

  const payload = { ...NEW_FIELDS, endDate: "2027-01-31", makeUpsPerMonth: 1, makeUpDays: 30 };
  await waitFor(() => expect(listQueuedDrafts()).toEqual([{ type: "saveTuition", payload }]));
});

test("sends only the paid mark when nothing else changed", async () => {
  const { listQueuedDrafts } = await openStoredForm();

  await pressControl("switch", /Paid/);
  await pressButton("Save package");

  await waitFor(() =>
    expect(listQueuedDrafts()).toEqual([
      { type: "savePackage", payload: { id: "package", isPaid: true } },
    ]),
  );
});

test("deletes a package", async () => {
  const { listQueuedDrafts } = await openStoredForm();

  await pressButton("Delete package");

  await waitFor(() =>
    expect(listQueuedDrafts()).toEqual([
      { type: "deletePackage", payload: { packageId: "package" } },
    ]),
  );
});

test("explains a package that another phone deleted", async () => {
  await openStoredForm([]);

  expect(screen.getByText("This package was deleted")).toBeVisible();
});

test("the barn's Home leads from a last lesson to a new package", async () => {
  const records = buildRecords({
    packages: [buildPackage({ bookingCount: 2 })],
    bookings: [buildBooking({ date: "2027-01-05" })],
  });
  await renderApp({ profileId: "owner", records });
  await screen.findByText("Emma Ward is on their last lesson");

  await pressButton(/Emma Ward is on their last lesson/);
  await pressButton("Add a package");

  expect(screen.getByText("New package")).toBeVisible();
});
