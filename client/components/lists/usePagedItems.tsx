import { type ReactNode, useState } from "react";

import { Button } from "@/components/buttons/Button";

interface PagedItems<Item> {
  visibleItems: Item[];
  /** Renders nothing once every item is visible. */
  showMoreButton: ReactNode;
}

/** Limits a list that cannot be virtualized, because it shares its scroll view. */
export function usePagedItems<Item>(
  items: Item[],
  pageSize: number,
  initialCount = pageSize,
): PagedItems<Item> {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = items.length - visibleCount;
  return {
    visibleItems: items.slice(0, visibleCount),
    showMoreButton: hiddenCount > 0 && (
      <Button
        label={`Show more (${hiddenCount} left)`}
        variant="plain"
        onPress={() => setVisibleCount(visibleCount + pageSize)}
      />
    ),
  };
}
