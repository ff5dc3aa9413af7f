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
