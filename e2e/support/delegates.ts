import type { NewInvitation } from "@/types/api.generated";

import { generateEmail, type Login, type Server } from "./server";

export async function addDelegate(server: Server, holder: Login, email = generateEmail()) {
  const delegate = { email, profileId: holder.profileId };
  const path = `/profiles/${holder.profileId}/invitations`;
  const { code } = await server.sendAs<NewInvitation>(holder, "POST", path);
  await server.sendAs(delegate, "POST", "/invitations/accept", { code });
  return delegate;
}
