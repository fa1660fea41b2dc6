/** Why the server turns a caller away. The key is the refusal's code, on calls and sockets alike. */
export const STANDING_REFUSALS = {
  UNAUTHENTICATED: { status: 401, message: "Sign in to continue." },
  TOKEN_EXPIRED: { status: 401, message: "The token has expired." },
  SIGNED_OUT: { status: 401, message: "This device was signed out. Sign in again." },
  ACCOUNT_UNKNOWN: { status: 401, message: "This server does not know the account." },
  ACCOUNT_SUSPENDED: {
    status: 403,
    message: "This account is suspended. Ask whoever runs this server.",
  },
  ACCOUNT_DELETED: { status: 410, message: "This account was deleted." },
} as const;

export type StandingCode = keyof typeof STANDING_REFUSALS;
