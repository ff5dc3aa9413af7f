import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildBarn, buildProfile, buildTokenResponse } from "@/testing/builders";
import { createFakePhone } from "@/testing/fake-phone";
import { fillField, pressButton } from "@/testing/form-actions";
import type { ProfileRecord } from "@/types/api.generated";

/** An online phone whose server accepts every sign-up; any account has `existingProfiles`. */
export async function createSignUpPhone(existingProfiles: ProfileRecord[] = []) {
  const phone = await createFakePhone({ isOnline: true });
  const { server } = phone;
  const barn = buildBarn();
  const profiles = [...existingProfiles];

  function addProfile(overrides: Partial<ProfileRecord>) {
    const profile = buildProfile(overrides);
    profiles.push(profile);
    return profile;
  }

  server.setRoute("POST /auth/anonymous", () => buildTokenResponse("anonymous"));
  server.setRoute("POST /auth/code", () => undefined);
  server.setRoute("POST /auth/verify", () => buildTokenResponse("verified"));
  server.setRoute("GET /profiles", () => profiles.map((profile) => ({ profile, barn })));
  server.setRoute("GET /categories", () => [{ id: "jumping", barnId: null, name: "Jumping" }]);
  server.setRoute("POST /join", ({ body }) => addProfile(body));
  server.setRoute("POST /memberships", ({ body }) => addProfile({ ...body, state: "pending" }));
  server.setRoute("POST /barns", () => ({ barn, profile: addProfile({ role: "barn" }) }));
  return phone;
}

export async function submitEmail(email = "ann@example.com") {
  await fillField("Email", email);
  await pressButton("Send code");
}

/** Completes the Email and Code screens. */
export async function verifyEmail() {
  await submitEmail();
  const field = await screen.findByLabelText("Six-digit code");
  // A full code closes the screen, so the blur event of `userEvent.paste` would have no target.
  await act(async () => fireEvent.changeText(field, "048213"));
}

/** Waits for the header of a tab, whose label names the active profile. */
export function findTabHeader(profileName: string) {
  return screen.findByRole("button", { name: new RegExp(`${profileName}.*Switch profile$`) });
}
