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

/** Joins the details that are present with a middle dot. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(" · ");
}

export function getFirstName(name: string): string {
  return name.split(" ")[0] ?? name;
}

export function formatInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  // Destructuring takes a whole code point, so an emoji is not cut in half.
  return words
    .map(([initial]) => initial)
    .join("")
    .toUpperCase();
}

export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${ORDINAL_SUFFIXES[isTeen ? 0 : value % 10] ?? "th"}`;
}

export function preventLineBreaks(text: string): string {
  return text.replace(/\s/g, NO_BREAK_SPACE);
}

// Accents, apostrophes and hyphens, which people leave out or type in another form.
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f]|['’-]/g;

function buildSearchKey(text: string): string {
  return text.normalize("NFD").replace(IGNORED_CHARACTER_PATTERN, "").toLowerCase();
}

/** Ignores case and the characters of `IGNORED_CHARACTER_PATTERN`. */
export function containsEveryWord(text: string, query: string): boolean {
  const words = buildSearchKey(query).split(/\s+/);
  return words.every((word) => buildSearchKey(text).includes(word));
}
