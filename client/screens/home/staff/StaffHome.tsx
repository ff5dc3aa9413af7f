import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { SegmentedControl } from "@/components/buttons/SegmentedControl";
import { CENTERED_COLUMN } from "@/components/layout/ScreenBody";
import { StaffBoard } from "@/screens/home/board/StaffBoard";
import { StaffOverview } from "@/screens/home/staff/StaffOverview";

type HomeView = "overview" | "board";

const VIEW_OPTIONS: { value: HomeView; label: string }[] = [
  { value: "overview", label: "Overview" },
  { value: "board", label: "Board" },
];

export function StaffHome(): ReactNode {
  const [view, setView] = useState<HomeView>("overview");
  return (
    <>
      <Box {...CENTERED_COLUMN} paddingHorizontal="l" paddingTop="m" paddingBottom="xs">
        <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
      </Box>
      {view === "board" ? <StaffBoard /> : <StaffOverview onOpenBoard={() => setView("board")} />}
    </>
  );
}
