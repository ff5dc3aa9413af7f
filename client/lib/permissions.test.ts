import { readFileSync } from "node:fs";

import type { Profile } from "@/lib/core/records";
import { isMember } from "@/lib/core/selectors";
import {
  canEditHorse,
  canEditProfile,
  canManageBarn,
  canManageProfile,
  canManageSchedule,
  canSeeBooking,
  canWrite,
  getAccess,
  isClient,
  isStaff,
  isStaffForBooking,
  isTrainer,
} from "@/lib/permissions";
import { buildBarn, buildProfile } from "@/testing/builders";
import { getInstantInDays, NOW_MS } from "@/testing/dates";

interface PermissionCase {
  permission: keyof typeof PERMISSIONS;
  expectedProfileIds: string[];
}

interface PermissionArguments {
  profileId: string;
  booking: { trainerProfileId: string; clientProfileId: string };
}

interface WriteAccessCase {
  state: Profile["state"];
  barnAccessEndsAt?: string;
  profileAccessEndsAt?: string;
  expectedCode: string | null;
}

const contract = JSON.parse(readFileSync("contract/permission-cases.json", "utf8"));

const PERMISSIONS = {
  isTrainer,
  isClient,
  isStaff,
  canManageBarn,
  canManageProfile: (actor, { profileId }) => canManageProfile(actor, profileId),
  canManageSchedule: (actor, { profileId }) => canManageSchedule(actor, profileId),
  isStaffForBooking: (actor, { booking }) => isStaffForBooking(actor, booking),
  canSeeBooking: (actor, { booking }) => canSeeBooking(actor, booking),
  canEditHorse: (actor, { profileId }) => canEditHorse(actor, contract.barn, profileId),
} satisfies Record<string, (actor: Profile, values: PermissionArguments) => boolean>;

test.each<PermissionCase & PermissionArguments>(contract.permissionCases)(
  "$permission: $name",
  ({ permission, expectedProfileIds, ...values }) => {
    const profiles: Profile[] = contract.profiles;

    const permittedProfiles = profiles.filter((actor) => PERMISSIONS[permission](actor, values));

    expect(permittedProfiles.map(({ id }) => id)).toEqual(expectedProfileIds);
  },
);

test.each<WriteAccessCase>(contract.writeAccessCases)(
  "write access: $name",
  ({ state, barnAccessEndsAt, profileAccessEndsAt, expectedCode }) => {
    const barn = buildBarn({ accessEndsAt: barnAccessEndsAt });
    const profile = buildProfile({ state, accessEndsAt: profileAccessEndsAt });

    const access = getAccess(barn, profile, Date.parse(contract.now));

    const errorCode = isMember(profile) ? access.status : "forbidden";
    expect(canWrite(access) ? null : errorCode).toBe(expectedCode);
  },
);

describe("canEditProfile", () => {
  const owner = buildProfile({ role: "barn" });
  const client = buildProfile();
  const applicant = buildProfile({ state: "pending" });

  test.each([
    ["a member can edit their own profile", client, client, true],
    ["the barn can edit an applicant", owner, applicant, true],
    ["the barn cannot edit a removed member", owner, buildProfile({ state: "removed" }), false],
    ["a trainer cannot edit a client", buildProfile({ role: "trainer" }), client, false],
    ["an applicant cannot edit their own profile", applicant, applicant, false],
  ])("%s", (_, editor, profile, expected) => {
    expect(canEditProfile(editor, profile)).toBe(expected);
  });
});

const ENDED = { accessEndsAt: getInstantInDays(0) };

test.each([
  ["a member in the trial", {}, {}, { status: "trial", daysLeft: 12 }],
  [
    "a member who paid during the trial",
    {},
    { accessEndsAt: getInstantInDays(40) },
    { status: "active" },
  ],
  [
    "a profile that the barn covers",
    {},
    { trialEndsAt: null, accessEndsAt: null },
    { status: "active" },
  ],
  ["a member whose access ends now", {}, ENDED, { status: "member_expired" }],
  ["an expired member of an expired barn", ENDED, ENDED, { status: "barn_expired" }],
  ["an applicant to an expired barn", ENDED, { state: "pending" } as const, { status: "pending" }],
])("gives the access of %s", (_, barn, profile, expectedAccess) => {
  expect(getAccess(buildBarn(barn), buildProfile(profile), NOW_MS)).toEqual(expectedAccess);
});
