import { z } from "zod";

import { FIELD_LIMITS } from "@/constants/limits.generated";
import { buildRequiredTextSchema } from "@/lib/core/field-schemas";

export const PROFILE_SCHEMA = z
  .object({
    displayName: buildRequiredTextSchema(FIELD_LIMITS.NewProfile.displayName, "Enter a name."),
    offersLessons: z.boolean(),
    offersTraining: z.boolean(),
  })
  .refine(({ offersLessons, offersTraining }) => offersLessons || offersTraining, {
    path: ["offersLessons"],
    error: "Choose lessons, training or both.",
  });

export type ProfileValues = z.infer<typeof PROFILE_SCHEMA>;

/** A client's form keeps these offers, which the server ignores for that role. */
export const NEW_PROFILE_VALUES: ProfileValues = {
  displayName: "",
  offersLessons: true,
  offersTraining: true,
};
