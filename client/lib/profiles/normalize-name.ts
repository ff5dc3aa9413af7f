const LAST_NAME_FIRST_PATTERN = /^([^,]+),\s*(?!\s*(?:jr|sr|ii|iii|iv)\.?$)([^,]+)$/i;
const INITIAL_PATTERN = /(^|[\s'’(“".-])(mc(?=\p{L}))?(\p{L})/gu;

/** Turns "WARD, EMMA" into "Emma Ward". Mixed case is deliberate, so it stays. */
export function normalizeName(text: string): string {
  const name = text.trim().replace(/\s+/g, " ").replace(LAST_NAME_FIRST_PATTERN, "$2 $1");
  if (name !== name.toUpperCase() && name !== name.toLowerCase()) return name;
  return name
    .toLowerCase()
    .replace(
      INITIAL_PATTERN,
      (_, separator: string, prefix: string | undefined, initial: string) =>
        `${separator}${prefix ? "Mc" : ""}${initial.toUpperCase()}`,
    );
}
