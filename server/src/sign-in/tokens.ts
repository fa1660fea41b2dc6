import { randomBytes } from "node:crypto";
import { compactVerify, decodeJwt, SignJWT } from "jose";
import type { ReadToken, TokenClaims } from "../accounts/authenticate";
import { settleInstall } from "../database/install";
import type { Database } from "../database/tables";

export interface Tokens {
  read: ReadToken;
  sign(claims: TokenClaims): Promise<string>;
}

export async function openTokens(db: Database): Promise<Tokens> {
  const key = Buffer.from(await settleInstall(db, "secret", randomBytes(32).toString("hex")));
  return {
    read: (token) =>
      compactVerify(token, key).then(
        () => {
          const { sub, sid, exp } = decodeJwt<{ sub: string; sid: string; exp: number }>(token);
          return { memberId: sub, signInId: sid, expiresAt: exp * 1000 };
        },
        () => null,
      ),
    sign: ({ memberId, signInId, expiresAt }) =>
      new SignJWT({ sub: memberId, sid: signInId, exp: Math.floor(expiresAt / 1000) })
        .setProtectedHeader({ alg: "HS256" })
        .sign(key),
  };
}
