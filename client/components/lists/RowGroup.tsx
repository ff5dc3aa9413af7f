import { Children, Fragment, isValidElement, type ReactNode } from "react";

import { Card } from "@/components/base/Card";
import { Divider } from "@/components/base/Divider";

interface RowGroupProps {
  children: ReactNode;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: RowGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padding="none">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
