import type { Profile } from "@maritime/domain/accounts/profile";

export interface Claims {
  sub: string;
  iat: number;
  exp: number;
  jti: number;
}

const encode = (part: object) => Buffer.from(JSON.stringify(part)).toString("base64url");

/** The token endpoint's answer, with unsigned tokens that no real server accepts. */
export function tokenAnswer(claims: Claims) {
  const token = `${encode({ alg: "none" })}.${encode(claims)}.`;
  return { access_token: token, refresh_token: token, expires_in: claims.exp - claims.iat };
}

export function claimsIn(token: string): Claims {
  return JSON.parse(Buffer.from(token.split(".")[1]!, "base64url").toString());
}

const PROFILE: Profile = {
  id: "00000000-0000-4000-8000-000000000001",
  displayName: "Test member",
  company: null,
  roleTag: "operator",
  createdAt: "2026-01-01T00:00:00.000Z",
};

/** The stand-in for sign-in: always the same token, and the same profile. */
export function standInSignIn(): { token: string; profile: Profile } {
  const claims = { sub: PROFILE.id, iat: 0, exp: 2 ** 32, jti: 1 };
  return { token: tokenAnswer(claims).access_token, profile: PROFILE };
}
