import type { ReactNode } from "react";

import { Banner } from "@/components/messages/Banner";
import { useRecords } from "@/hooks/useProfileSession";
import { getContactValues } from "@/lib/profiles/contacts";

export function SafetyNote({ profileId }: { profileId: string }): ReactNode {
  const { safetyNote } = getContactValues(useRecords(), profileId);
  return safetyNote !== "" && <Banner tone="danger" icon="medkit-outline" message={safetyNote} />;
}
