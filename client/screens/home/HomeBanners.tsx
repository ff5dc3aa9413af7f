import type { ReactNode } from "react";

import { StatusBanners } from "@/components/status/StatusBanners";
import { TimeZoneNote } from "@/components/status/TimeZoneNote";
import { TrialNotice } from "@/screens/home/TrialNotice";

export function HomeBanners(): ReactNode {
  return (
    <>
      <StatusBanners />
      <TrialNotice />
      <TimeZoneNote />
    </>
  );
}
