import type { ReactNode } from "react";

import { SegmentedControl } from "@/components/buttons/SegmentedControl";
import type { SeriesScope } from "@/lib/bookings/series/series";

const SCOPE_OPTIONS = [
  { value: "single", label: "This one" },
  { value: "following", label: "This and following" },
] as const;

interface SeriesScopeControlProps {
  scope: SeriesScope;
  onChange: (scope: SeriesScope) => void;
}

export function SeriesScopeControl({ scope, onChange }: SeriesScopeControlProps): ReactNode {
  return <SegmentedControl options={SCOPE_OPTIONS} value={scope} onChange={onChange} />;
}
