/** The screen that takes a verified account, for each purpose of the verification. */
export const NEXT_ROUTE_NAMES = {
  signIn: "Welcome",
  createBarn: "CreateBarn",
  acceptInvitation: "AcceptInvitation",
} as const;
