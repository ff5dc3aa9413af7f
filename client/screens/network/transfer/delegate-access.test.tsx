import { screen } from "@testing-library/react-native";

import { buildProfile } from "@/testing/builders";
import { renderAsDelegate } from "@/testing/delegates";
import { pressButton } from "@/testing/form-actions";

const PROFILES = [
  buildProfile({ id: "jack", displayName: "Jack Maple", accountId: "holder" }),
  buildProfile({ id: "applicant", displayName: "Nina Park", state: "pending" }),
];

test.each([
  ["emma", 1],
  ["jack", 0],
])(
  "on the page of %s, the barn's delegate has %i Remove buttons",
  async (profileId, expectedCount) => {
    await renderAsDelegate("owner", { name: "MemberDetail", params: { profileId } }, PROFILES);

    expect(await screen.findByText("Edit name")).toBeVisible();
    expect(screen.queryAllByRole("button", { name: "Remove from the barn" })).toHaveLength(
      expectedCount,
    );
  },
);

test("the barn's delegate is not offered a profile of the holder to link away", async () => {
  await renderAsDelegate(
    "owner",
    { name: "LinkMember", params: { profileId: "applicant" } },
    PROFILES,
  );

  await pressButton(/Their other profile/);

  expect(screen.getByRole("radio", { name: /Emma Ward/ })).toBeVisible();
  expect(screen.queryByRole("radio", { name: /Jack Maple/ })).toBeNull();
});
