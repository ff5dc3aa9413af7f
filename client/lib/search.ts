// Accents, apostrophes and hyphens, which people leave out or type in another form.
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f]|['’-]/g;

function toSearchKey(text: string): string {
  return text.normalize("NFD").replace(IGNORED_CHARACTER_PATTERN, "").toLowerCase();
}

/** True if `text` contains every word of `query`. */
export function matchesQuery(text: string, query: string): boolean {
  const words = toSearchKey(query).split(/\s+/);
  return words.every((word) => toSearchKey(text).includes(word));
}
