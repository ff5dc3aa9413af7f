import { createContext } from "react";

import type { ProfileSession } from "@/services/sync/profile-session";

/** The profile whose data the components below show: the active one, unless a list overrides it. */
export const ProfileSessionContext = createContext<ProfileSession | null>(null);
