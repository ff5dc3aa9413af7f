import type { ReactNode } from "react";

import { RidersToCallBanner } from "@/components/contacts/RidersToCall";
import { AccessBanner } from "@/components/status/AccessBanner";
import { DeletedProfileBanners } from "@/components/status/DeletedProfileBanners";
import { SyncBanner } from "@/components/status/SyncBanner";
import { UnsavedChangesBanner } from "@/components/status/UnsavedChangesBanner";

interface StatusBannersProps {
  /** Set by a screen that shows `RidersToCallSection`. */
  hasOwnCallList?: boolean;
}

export function StatusBanners({ hasOwnCallList = false }: StatusBannersProps): ReactNode {
  return (
    <>
      <AccessBanner />
      <SyncBanner />
      <UnsavedChangesBanner />
      {!hasOwnCallList && <RidersToCallBanner />}
      <DeletedProfileBanners />
    </>
  );
}
