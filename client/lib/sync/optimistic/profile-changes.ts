// The local effect of the mutations that change the barn's listing, profiles and assignments.
import { sortByName } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { isTrainer } from "@/lib/permissions";
import { getContactValues } from "@/lib/profiles/contacts";
import { type MutationContext, saveRecord, updateRecords } from "@/lib/sync/optimistic/list-edits";
import type {
  AssignClientTrainerPayload,
  SaveBarnPayload,
  SaveContactDetailsPayload,
  SaveProfilePayload,
} from "@/types/api.generated";

export function saveBarn(
  { records }: MutationContext,
  { categoryIds, newCategoryNames, ...details }: SaveBarnPayload,
): Partial<BarnRecords> {
  const barn = { ...records.barn, ...details };
  if (categoryIds || newCategoryNames) {
    const categories = records.categories.filter(({ id }) => categoryIds?.includes(id));
    const names = [...categories.map(({ name }) => name), ...(newCategoryNames ?? [])];
    barn.categoryIds = sortByName(categories, ({ name }) => name).map(({ id }) => id);
    barn.categoryNames = sortByName(names, (name) => name);
  }
  const profiles = updateRecords(
    records.profiles,
    ({ id }) => id === barn.ownerProfileId && { displayName: barn.name },
  );
  return { barn, profiles };
}

export function saveProfile(
  { records }: MutationContext,
  payload: SaveProfilePayload,
): Partial<BarnRecords> {
  const editWithoutOffers = { ...payload, offersLessons: false, offersTraining: false };
  return {
    profiles: updateRecords(
      records.profiles,
      (profile) => profile.id === payload.id && (isTrainer(profile) ? payload : editWithoutOffers),
    ),
  };
}

export function saveContactDetails(
  { records, metadata }: MutationContext,
  { profileId, ...edit }: SaveContactDetailsPayload,
): Partial<BarnRecords> {
  const { phone, emergencyContacts, safetyNote } = {
    ...getContactValues(records, profileId),
    ...edit,
  };
  const details = {
    profileId,
    phone,
    safetyNote,
    emergencyContacts: emergencyContacts.map((contact) => ({
      name: "",
      relationship: "",
      ...contact,
    })),
  };
  return {
    contactDetails: saveRecord(records.contactDetails, "profileId", details, {
      ...metadata,
      ...details,
    }),
  };
}

export function assignClientTrainer(
  { records, metadata }: MutationContext,
  { clientProfileId, trainerProfileId }: AssignClientTrainerPayload,
): Partial<BarnRecords> {
  const others = records.assignments.filter((other) => other.clientProfileId !== clientProfileId);
  return {
    assignments: trainerProfileId
      ? [...others, { ...metadata, clientProfileId, trainerProfileId }]
      : others,
  };
}
