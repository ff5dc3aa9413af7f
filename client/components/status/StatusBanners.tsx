import type { ReactNode } from "react";

import { AccessBanner } from "@/components/status/AccessBanner";
import { DeletedProfileBanners } from "@/components/status/DeletedProfileBanners";
import { SyncBanner } from "@/components/status/SyncBanner";
import { UnsavedChangesBanner } from "@/components/status/UnsavedChangesBanner";

export function StatusBanners(): ReactNode {
  return (
    <>
      <AccessBanner />
      <SyncBanner />
      <UnsavedChangesBanner />
      <DeletedProfileBanners />
    </>
  );
}
