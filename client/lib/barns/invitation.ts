export function formatJoinCode(joinCode: string): string {
  return `${joinCode.slice(0, 3)} ${joinCode.slice(3)}`;
}

export function buildInvitation(barnName: string, joinCode: string): string {
  return `Join ${barnName} on Tackboard to book lessons and training. Open the app and enter the join code ${formatJoinCode(joinCode)}.`;
}
