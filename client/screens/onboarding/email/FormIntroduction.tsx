import type { ReactNode } from "react";

import { Card } from "@/components/base/Card";
import type { IconName } from "@/components/base/Icon";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";

interface FormIntroductionProps {
  icon: IconName;
  title: string;
  message: string;
}

export function FormIntroduction({ icon, title, message }: FormIntroductionProps): ReactNode {
  return (
    <Card padding="none">
      <ListRow title={title} subtitle={message} leading={<IconTile icon={icon} />} />
    </Card>
  );
}
