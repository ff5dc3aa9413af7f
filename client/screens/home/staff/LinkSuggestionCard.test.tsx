import { screen } from "@testing-library/react-native";

import { buildBooking, buildProfile, buildRecords } from "@/testing/builders";
import { buildContactDetails } from "@/testing/contact-builders";
import { createFakePhone } from "@/testing/fake-phone";
import { pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import type { ProfileRecord } from "@/types/api.generated";

const LINK_ROUTE = "POST /memberships/applicant/link";

async function renderHome(...otherProfiles: ProfileRecord[]) {
  const records = buildRecords({
    profiles: [
      buildProfile({ id: "rider", accountId: null }),
      buildProfile({ id: "applicant", state: "pending" }),
      ...otherProfiles,
    ],
    contactDetails: [buildContactDetails({ profileId: "rider", phone: "555-0142" })],
    bookings: [buildBooking({ clientProfileId: "rider" })],
  });
  const phone = await createFakePhone({ isOnline: true });
  return renderApp({ profileId: "owner", records, phone });
}

test("links an applicant to the rider of the same name in one tap", async () => {
  const { server, services } = await renderHome();
  server.setRoute(LINK_ROUTE, () => buildProfile());

  await pressButton("Approve and link");

  expect(server.listRequests(LINK_ROUTE)).toMatchObject([
    { body: { linkedFromProfileId: "rider" } },
  ]);
  expect(services.confirmAction).not.toHaveBeenCalled();
});

test("shows the plain request once the suggestion is dismissed", async () => {
  await renderHome();

  await pressButton("Not the same person");

  expect(await screen.findByRole("button", { name: "Approve" })).toBeVisible();
});

test("asks which of two riders with the same name it is, and tells them apart", async () => {
  await renderHome(buildProfile({ accountId: null }));

  await pressButton("Choose who to link");
  await pressButton(/Their other profile/);

  expect(screen.getAllByRole("radio", { name: /Leo Grant/ })).toHaveLength(2);
  expect(screen.getByRole("radio", { name: /555-0142 · Next: Tue, Jan 12/ })).toBeVisible();
});
