import { deburr } from "es-toolkit/string/deburr";

const ORDINAL_SUFFIXES = ["th", "st", "nd", "rd"];
const NO_BREAK_SPACE = "\u00A0";

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Gives "A, B and C". */
export function formatList(items: string[]): string {
  if (items.length <= 1) return items.join("");
  return `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}

/** Gives "A, B, C and 2 more". */
export function formatShortList(items: string[], maxCount = 3): string {
  const omittedCount = items.length - maxCount;
  return formatList(
    omittedCount > 0 ? [...items.slice(0, maxCount), `${omittedCount} more`] : items,
  );
}

/** Joins the details that are present with a middle dot. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(" · ");
}

/** Joins the paragraphs that are present with a blank line. */
export function joinParagraphs(...paragraphs: (string | false | undefined)[]): string {
  return paragraphs.filter(Boolean).join("\n\n");
}

/** Gives "3 lessons · 1 no-show"; a line breaks only between two counts. */
export function formatNonZeroCounts(...counts: Parameters<typeof formatCount>[]): string {
  return joinDetails(
    ...counts.map(
      ([count, ...nouns]) => count > 0 && preventLineBreaks(formatCount(count, ...nouns)),
    ),
  );
}

/** Also the name that the server gives the profiles of a deleted account. */
export const FORMER_MEMBER_NAME = "Former member";

const HONORIFIC_PATTERN = /^(dr|mr|mrs|ms|miss|mx|prof|rev)\.?$/i;
const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]\p{M}*/u;
// A flag, or a symbol with its modifiers and joined parts. Hermes has no `Intl.Segmenter`.
const EMOJI_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|\S(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D\S)*/u;

/** Omits each word that has no letter or digit. */
function splitName(name: string): { honorific?: string; words: string[] } {
  const words = name.split(/\s+/).filter((word) => ALPHANUMERIC_PATTERN.test(word));
  const [firstWord = "", ...otherWords] = words;
  return HONORIFIC_PATTERN.test(firstWord) && otherWords.length > 0
    ? { honorific: firstWord, words: otherWords }
    : { words };
}

/** Gives "Kate" for "Dr. Kate Ward", and keeps "Dr. Ward", which has no first name. */
export function getFirstName(name: string): string {
  if (name === FORMER_MEMBER_NAME) return name;
  const { honorific, words } = splitName(name);
  const [firstWord = name] = words;
  return honorific && words.length === 1 ? `${honorific} ${firstWord}` : firstWord;
}

/** Gives the first emoji of a name that has no letters. */
export function formatInitials(name: string): string {
  const initials = splitName(name)
    .words.slice(0, 2)
    .map((word) => ALPHANUMERIC_PATTERN.exec(word)?.[0]);
  return initials.join("").toUpperCase() || (EMOJI_PATTERN.exec(name)?.[0] ?? "");
}

export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${ORDINAL_SUFFIXES[isTeen ? 0 : value % 10] ?? "th"}`;
}

export function preventLineBreaks(text: string): string {
  return text.replace(/\s/g, NO_BREAK_SPACE);
}

// The listed code points are blank, although Unicode classes them as letters and a symbol.
const VISIBLE_CHARACTER_PATTERN = /[^\p{Cf}\p{Me}\p{Mn}\s\u115f\u1160\u2800\u3164\uffa0]/u;
const PUNCTUATION_PATTERN = /[^\p{L}\p{M}\p{N}\s]/gu;

export function hasVisibleCharacter(text: string): boolean {
  return VISIBLE_CHARACTER_PATTERN.test(text);
}

/** Removes case, accents and apostrophes. */
function foldText(text: string): string {
  return deburr(text.toLowerCase()).replace(/['‘’ʼ]/g, "");
}

/** Is equal for two spellings of a name that differ only in case, accents and punctuation. */
export function getNameKey(name: string): string {
  const words = foldText(name).replace(PUNCTUATION_PATTERN, " ").match(/\S+/g);
  return words?.join(" ") ?? name.trim();
}

/** Ignores case, accents and punctuation; a query of only punctuation must occur as is. */
export function containsEveryWord(text: string, query: string): boolean {
  const words = foldText(query).replace(PUNCTUATION_PATTERN, " ").match(/\S+/g);
  if (!words) return text.includes(query.trim());
  const searchText = foldText(text).replace(PUNCTUATION_PATTERN, "");
  return words.every((word) => searchText.includes(word));
}

export function formatLength(minutes: number): string {
  if (minutes < 120) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} hr`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}
