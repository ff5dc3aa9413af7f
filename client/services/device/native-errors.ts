/** True if an Expo module rejected with one of `codes`. */
export function hasNativeErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && "code" in error && codes.includes(String(error.code));
}
