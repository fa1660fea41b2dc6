/** The terms of sign-in, which app and server must agree on: OAuth 2 code flow with PKCE. */
export const CLIENT_ID = "maritime-app";

/** Without `offline_access` there is no refresh token. */
export const SCOPES = ["offline_access"];

export const AUTHORIZE_PATH = "/auth/oauth2/authorize";
export const TOKEN_PATH = "/auth/oauth2/token";
export const REVOKE_PATH = "/auth/oauth2/revoke";

export const PHONE_REDIRECT = "maritime://auth";

export function webRedirect(origin: string): string {
  return `${origin}/signed-in`;
}

/** The access token is a JWT only when it is asked for with this `resource`. */
export function apiResource(origin: string): string {
  return `${origin}/api`;
}
