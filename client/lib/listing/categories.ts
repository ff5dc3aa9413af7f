/** Ignores case, as the server does. */
function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Adds `typedName` to `selectedNames` once, in the spelling of `knownNames` if it is one of them. */
export function addCategoryName(
  selectedNames: string[],
  typedName: string,
  knownNames: string[] = [],
): string[] {
  const name = typedName.trim().replace(/\s+/g, " ");
  if (name === "" || selectedNames.some((other) => isSameName(other, name))) return selectedNames;
  return [...selectedNames, knownNames.find((other) => isSameName(other, name)) ?? name];
}
