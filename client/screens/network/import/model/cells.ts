// Recognizing what one cell of a pasted list holds.
import { FIELD_LIMITS } from "@/constants/limits.generated";
import type { Profile } from "@/lib/core/records";
import { getNameKey } from "@/lib/core/text";
import { isPhoneNumber } from "@/lib/profiles/phone-numbers";
import type { LevelRecord } from "@/types/api.generated";

export type ColumnType =
  "name" | "firstName" | "lastName" | "phone" | "trainer" | "level" | "ignored";

const RIDER = "(rider|student|client|child|member|customer|participant)s?";
// Each is matched against a heading's `getNameKey`, in this order.
const HEADING_PATTERNS: [ColumnType, RegExp][] = [
  ["firstName", new RegExp(`^(${RIDER} )?(first|given|fore) ?(name)?$`)],
  ["lastName", new RegExp(`^(${RIDER} )?(last|(last|family|sur) ?name)$`)],
  ["name", new RegExp(`^(${RIDER}|(${RIDER} ?)?(full ?|display ?)?names?)$`)],
  ["trainer", /^(assigned )?(trainer|instructor|coach|teacher)s? ?(name)?$/],
  ["level", new RegExp(`^((${RIDER}|riding|skill|ability|current) )?(level|lvl|ability)$`)],
  ["phone", /\b(tele|cell|home)?phone|\b(mobile|cell|tel)\b|^contact (number|no)$/],
  ["ignored", /^(e ?mail( address)?|address|age|dob|birthday|horses?|pony|notes?|id)$/],
];
const DATE_PATTERN =
  /^(\d{4}[-/.]\d\d?[-/.]\d\d?|\d\d?[-/.]\d\d?[-/.](\d\d){1,2}|20\d\d ?[-–/] ?(20)?\d\d)$/;
const TITLE_PATTERN =
  /[\d:@#`=<>]|\b(roster|list|riders|students|clients|members|contacts|lessons|beginners|stables|barn|farm|equestrian|academy|schedule|session|term|report|total)\b/i;

export function findHeadingType(cell: string): ColumnType | undefined {
  const key = getNameKey(cell);
  return HEADING_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0];
}

export function isPhoneCell(cell: string): boolean {
  const isShort = cell.length <= FIELD_LIMITS.NewRider.phone.maxLength;
  return isShort && !DATE_PATTERN.test(cell) && isPhoneNumber(cell);
}

/** False for numbers, email addresses, and the words of titles and totals. */
export function isNameCell(cell: string): boolean {
  return /\p{L}/u.test(cell) && !TITLE_PATTERN.test(cell);
}

/** True for what people write instead of leaving a cell empty. */
export function isPlaceholderCell(cell: string): boolean {
  return /^([-–—?]*|n\/a|none|null|tbd)$/i.test(cell);
}

/** Accepts "Sarah", "Cole, Sarah" or "Sarah C." for Sarah Cole, if no other trainer matches. */
export function findTrainer(cell: string, trainers: Profile[]): Profile | undefined {
  const key = getNameKey(cell);
  if (key === "") return undefined;
  const exactMatches = trainers.filter(({ displayName }) => getNameKey(displayName) === key);
  const partialMatches = trainers.filter(({ displayName }) => {
    const nameWords = getNameKey(displayName).split(" ");
    return key
      .split(" ")
      .every((word) => nameWords.some((nameWord) => word === nameWord || word === nameWord[0]));
  });
  const matches = exactMatches.length > 0 ? exactMatches : partialMatches;
  return matches.length === 1 ? matches[0] : undefined;
}

/** Also accepts "2" for a level that is named "Level 2". */
export function findLevel(cell: string, levels: LevelRecord[]): LevelRecord | undefined {
  const getKey = (text: string): string => getNameKey(text).replace(/^level /, "");
  const matches = levels.filter(({ name }) => getKey(name) === getKey(cell));
  // "Novice" and "Novice+" have the same key.
  return matches.length === 1
    ? matches[0]
    : matches.find(({ name }) => name.toLowerCase() === cell.toLowerCase());
}
