import type { ReactNode } from "react";

import { ChoiceRow } from "@/components/forms/ChoiceRow";
import { Avatar } from "@/components/images/Avatar";
import { IconTile } from "@/components/images/IconTile";
import { joinDetails, preventLineBreaks } from "@/lib/core/text";
import type { Exclusion, ImportedRider } from "@/screens/network/import/model/riders";

const EXCLUSION_MESSAGES: Record<Exclusion, string> = {
  missingName: "This line has no name",
  nameTooLong: "This name is too long",
  notAName: "Doesn’t look like a name",
  existing: "Already in your barn",
  repeated: "Already on this list",
};

interface ImportedRiderRowProps {
  rider: ImportedRider;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function listWarnings({
  exclusion,
  invalidPhone,
  unknownTrainer,
  unknownLevel,
  trainer,
}: ImportedRider): string[] {
  return [
    exclusion && EXCLUSION_MESSAGES[exclusion],
    invalidPhone && `“${invalidPhone}” isn’t one phone number, so it’s left out`,
    unknownTrainer && `“${unknownTrainer}” doesn’t match one trainer, so none is assigned`,
    unknownLevel && `“${unknownLevel}” isn’t one of your levels, so none is given`,
    trainer?.offersLessons === false && "This trainer offers no lessons",
  ].flatMap((warning) => warning || []);
}

export function ImportedRiderRow({ rider, ...choiceProps }: ImportedRiderRowProps): ReactNode {
  const { displayName, phone, trainer, level } = rider;
  const warnings = listWarnings(rider);
  const details = joinDetails(
    preventLineBreaks(phone),
    trainer && `With ${trainer.displayName}`,
    level?.name,
  );
  return (
    <ChoiceRow
      {...choiceProps}
      role="checkbox"
      label={displayName}
      description={[...warnings, details].filter(Boolean).join("\n")}
      leading={
        warnings.length > 0 ? (
          <IconTile icon="alert-circle-outline" tone="warning" />
        ) : (
          <Avatar name={displayName} size={38} />
        )
      }
    />
  );
}
