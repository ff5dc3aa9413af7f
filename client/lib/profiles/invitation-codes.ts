export const INVITATION_CODE_LENGTH = 10;

export function formatInvitationCode(code: string): string {
  return `${code.slice(0, 5)}-${code.slice(5)}`;
}

export function buildSharingMessage(profileName: string, code: string): string {
  return `I’m sharing ${profileName} with you on Tackboard. On the app’s first screen, or under Sign up in its menu, choose “More options”, then “Use a shared profile”, and enter the code ${formatInvitationCode(code)}. It works once, within seven days.`;
}

/** Takes a typed code, or the whole of a pasted message. */
export function extractInvitationCode(text: string): string {
  const code = /\bcode (\w{5}-\w{5})\b/.exec(text)?.[1] ?? text;
  return code.replace(/[^a-z\d]/gi, "").toUpperCase();
}
