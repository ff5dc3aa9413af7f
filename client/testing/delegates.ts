import { act } from "@testing-library/react-native";

import { findById } from "@/lib/core/collections";
import { buildProfile, buildPullResponse, buildRecords } from "@/testing/builders";
import { createFakePhone } from "@/testing/fake-phone";
import { renderApp } from "@/testing/render-app";
import type { ProfileRecord } from "@/types/api.generated";
import type { StackRoute } from "@/types/routes";

/** Opens `route` on an online phone whose account, "account", is a delegate of the profile. */
export async function renderAsDelegate(
  profileId: string,
  route: StackRoute,
  otherProfiles: ProfileRecord[] = [],
) {
  const { barn, profiles } = buildRecords();
  const profile = buildProfile({ ...findById(profiles, profileId), accountId: "holder" });
  const phone = await createFakePhone({ isOnline: true });
  phone.server.setRoute("GET /profiles", () => [{ profile, barn }]);
  phone.server.setRoute("GET /account", () => ({ emailNotificationsEnabled: true }));
  const app = await renderApp({ profileId, route, phone });
  const pull = buildPullResponse({ revision: 2, profiles: [profile, ...otherProfiles] });
  await act(() => app.runtime.findSession(profileId)?.replica.applyPull(pull));
  return app;
}
