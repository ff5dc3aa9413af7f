import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn, useWatch } from "react-hook-form";
import { z } from "zod";

import { FIELD_LIMITS } from "@/constants/limits.generated";
import { buildRequiredTextSchema } from "@/lib/core/field-schemas";
import type { ClassEdits } from "@/screens/classes/form/update";
import type { GroupClassDetails } from "@/types/mutations";

const TITLE_SCHEMA = z.object({
  title: buildRequiredTextSchema(FIELD_LIMITS.NewGroupClass.title, "Give the class a name."),
});

export interface ClassForm {
  titleForm: UseFormReturn<z.infer<typeof TITLE_SCHEMA>>;
  /** The initial details with `edits` applied. */
  details: GroupClassDetails;
  edits: ClassEdits;
  hasEdits: boolean;
  updateEdits: (changes: ClassEdits) => void;
}

export function useClassForm(initialDetails: GroupClassDetails): ClassForm {
  const [initialTitle] = useState(initialDetails.title);
  const [pickerEdits, setPickerEdits] = useState<ClassEdits>({});
  const titleForm = useForm({
    resolver: zodResolver(TITLE_SCHEMA),
    defaultValues: { title: initialTitle },
  });
  const title = useWatch({ control: titleForm.control, name: "title" }).trim();
  const edits = title === initialTitle ? pickerEdits : { ...pickerEdits, title };

  return {
    titleForm,
    details: { ...initialDetails, ...edits },
    edits,
    hasEdits: Object.keys(edits).length > 0,
    updateEdits: (changes) => setPickerEdits((current) => ({ ...current, ...changes })),
  };
}
