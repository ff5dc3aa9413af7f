// Each function takes a partly typed code, a pasted code, or a whole message that contains one.

/** The length of both a sign-in code and a join code. */
export const CODE_LENGTH = 6;

export function extractSignInCode(text: string): string {
  return /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, "");
}

/** Keeps the case: changing it while the user types makes some Android keyboards repeat letters. */
export function extractJoinCode(text: string): string {
  const code = /\bcode:? (\w{3}\W?\w{3})\b/.exec(text)?.[1] ?? text;
  return code.replace(/[^a-z\d]/gi, "");
}
