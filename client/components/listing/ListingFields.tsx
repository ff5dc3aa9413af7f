import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";

import { FieldError } from "@/components/forms/FieldError";
import { FormTextField } from "@/components/forms/FormTextField";
import { PickerRow } from "@/components/forms/PickerRow";
import { CategoryField } from "@/components/listing/CategoryField";
import { RowGroup } from "@/components/lists/RowGroup";
import type { ListingValues } from "@/lib/barns/listing-form";
import { listTimeZoneOptions } from "@/lib/barns/time-zones";
import { PHONE_TIME_ZONE } from "@/services/locale";
import type { CategoryRecord } from "@/types/api.generated";

interface ListingFieldsProps {
  control: Control<ListingValues>;
  categories: CategoryRecord[];
}

export function ListingFields({ control, categories }: ListingFieldsProps): ReactNode {
  const timeZone = useController({ control, name: "timeZone" });
  const initialTimeZone = timeZone.formState.defaultValues?.timeZone ?? PHONE_TIME_ZONE;
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Barn name"
        autoCapitalize="words"
        autoComplete="organization"
        autoCorrect={false}
      />
      <CategoryField control={control} knownNames={categories.map(({ name }) => name)} />
      <FormTextField
        control={control}
        name="locale"
        label="Location (optional)"
        placeholder="Town or region"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        placeholder="Your facility and what you offer"
        multiline
      />
      <FormTextField
        control={control}
        name="websiteUrl"
        label="Website (optional)"
        inputMode="url"
        autoComplete="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RowGroup>
        <PickerRow
          title="Time zone"
          icon="globe-outline"
          options={listTimeZoneOptions([initialTimeZone, PHONE_TIME_ZONE])}
          value={timeZone.field.value}
          onChange={timeZone.field.onChange}
        />
      </RowGroup>
      <FieldError message={timeZone.fieldState.error?.message} />
    </>
  );
}
