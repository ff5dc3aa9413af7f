/** Builds the error with which an Expo module rejects; `code` follows from its native class name. */
export function buildCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}
