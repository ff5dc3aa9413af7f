import type { BarnRecords, Profile } from "@/lib/core/records";
import { joinDetails } from "@/lib/core/text";
import type { ContactDetailsRecord } from "@/types/api.generated";

export type ContactValues = Pick<
  ContactDetailsRecord,
  "phone" | "emergencyContacts" | "safetyNote"
>;

const EMPTY_CONTACT_VALUES: ContactValues = {
  phone: "",
  emergencyContacts: [],
  safetyNote: "",
};

/** A member, or one of their emergency contacts. */
export interface Contact {
  name: string;
  description: string;
  phone: string;
}

export function getContactValues(records: BarnRecords, profileId: string): ContactValues {
  const { phone, emergencyContacts, safetyNote } =
    records.contactDetails.find((details) => details.profileId === profileId) ??
    EMPTY_CONTACT_VALUES;
  return { phone, emergencyContacts, safetyNote };
}

/** Lists the member's own number, if any, before their emergency contacts. */
export function listContacts(records: BarnRecords, member: Profile): Contact[] {
  const { phone } = getContactValues(records, member.id);
  return [
    ...(phone ? [{ name: member.displayName, description: "", phone }] : []),
    ...listEmergencyContacts(records, member.id),
  ];
}

export function listEmergencyContacts(records: BarnRecords, profileId: string): Contact[] {
  return getContactValues(records, profileId).emergencyContacts.map((contact) => ({
    name: contact.name || "Emergency contact",
    description: joinDetails(contact.relationship, contact.name && "Emergency contact"),
    phone: contact.phone,
  }));
}
