export function formatJoinCode(joinCode: string): string {
  return `${joinCode.slice(0, 3)} ${joinCode.slice(3)}`;
}

/** Links to every store, because the sender does not know which phone the reader has. */
export function buildInvitation(
  barnName: string,
  joinCode: string,
  storeUrlsByPhone: Partial<Record<string, string>>,
): string {
  const storeLines = Object.entries(storeUrlsByPhone).flatMap(([phone, url]) =>
    url ? `Get it for ${phone}: ${url}` : [],
  );
  return [
    `Join ${barnName} on Tackboard to book lessons and training. Open the app and enter the join code ${formatJoinCode(joinCode)}.`,
    ...storeLines,
  ].join("\n");
}
