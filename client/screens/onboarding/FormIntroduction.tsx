import type { ReactNode } from "react";

import { Card } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";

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
