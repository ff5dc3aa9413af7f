import { type ComponentProps, type ReactNode, useState } from "react";

import type { IconName } from "@/components/base/Icon";
import { IconButton } from "@/components/buttons/IconButton";
import { IconTile } from "@/components/images/IconTile";
import { Sheet } from "@/components/layout/Sheet";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import type { StackRoute } from "@/types/routes";

interface MenuItem {
  icon: IconName;
  title: string;
  route: StackRoute;
}

interface RouteMenuProps extends Omit<ComponentProps<typeof IconButton>, "label" | "onPress"> {
  title: string;
  /** False stands for an item that the viewer may not use. */
  items: (MenuItem | false)[];
}

/** An icon button that opens a sheet of screens. It renders nothing without an item. */
export function RouteMenu({ title, items, ...buttonProps }: RouteMenuProps): ReactNode {
  const openRoute = useOpenRoute();
  const [isOpen, setIsOpen] = useState(false);
  const allowedItems = items.filter((item) => item !== false);
  if (allowedItems.length === 0) return null;

  function openItem({ route }: MenuItem): void {
    setIsOpen(false);
    openRoute(route);
  }

  return (
    <>
      <IconButton {...buttonProps} label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {allowedItems.map((item) => (
              <ListRow
                key={item.title}
                title={item.title}
                leading={<IconTile icon={item.icon} />}
                onPress={() => openItem(item)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
