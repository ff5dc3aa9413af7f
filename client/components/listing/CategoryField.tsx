import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { Chip } from "@/components/buttons/Chip";
import { FieldError } from "@/components/forms/FieldError";
import { TextField } from "@/components/forms/TextField";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { addCategoryName, type ListingValues } from "@/lib/barns/listing-form";
import { sortByName, toggleItem } from "@/lib/core/collections";

interface CategoryFieldProps {
  control: Control<ListingValues>;
  knownNames: string[];
}

export function CategoryField({ control, knownNames }: CategoryFieldProps): ReactNode {
  const {
    field: { value: selectedNames, onChange: setSelectedNames },
    fieldState,
  } = useController({ control, name: "categoryNames" });
  const {
    field: { value: typedName, onChange: setTypedName },
  } = useController({ control, name: "newCategoryName", rules: { deps: "categoryNames" } });
  const names = new Set([...sortByName(knownNames, (name) => name), ...selectedNames]);

  function addTypedName(): void {
    setSelectedNames(addCategoryName(selectedNames, typedName, knownNames));
    setTypedName("");
  }

  return (
    <Box gap="xs">
      <Text variant="label">Categories</Text>
      <FieldError message={fieldState.error?.message} />
      <Card padding="m" gap="s">
        <Box flexDirection="row" flexWrap="wrap" columnGap="s">
          {[...names].map((name) => (
            <Chip
              key={name}
              role="checkbox"
              label={name}
              isSelected={selectedNames.includes(name)}
              onPress={() => setSelectedNames(toggleItem(selectedNames, name))}
            />
          ))}
        </Box>
        <TextField
          label="Add your own"
          value={typedName}
          onChangeText={setTypedName}
          maxLength={FIELD_LIMITS.SaveBarnPayload.newCategoryNames.items.maxLength}
          enterKeyHint="done"
          onSubmitEditing={addTypedName}
        />
        {typedName.trim() !== "" && (
          <Button variant="tinted" icon="add" label="Add category" onPress={addTypedName} />
        )}
      </Card>
    </Box>
  );
}
