import DataLoader from "dataloader";
import type { Clock } from "../context";
import type { Database } from "../database/tables";
import { type Caller, checkStandings, turnAway } from "./standing";

export interface TokenClaims extends Caller {
  expiresAt: number;
}

/** The claims of a token that this server signed, expired or not; null for any other. */
export type ReadToken = (token: string) => Promise<TokenClaims | null>;

/** Names the caller, or throws the refusal. */
export type Authenticate = (token: unknown) => Promise<Caller>;

/** Standing is never cached. Calls that arrive together share one query instead. */
export function createAuthenticate(db: Database, clock: Clock, readToken: ReadToken): Authenticate {
  const standings = new DataLoader((callers: readonly Caller[]) => checkStandings(db, callers), {
    cache: false,
    maxBatchSize: 100,
    batchScheduleFn: (run) => setImmediate(run),
  });

  return async (token) => {
    const claims = typeof token === "string" ? await readToken(token) : null;
    if (!claims) throw turnAway("UNAUTHENTICATED");
    const objection = await standings.load(claims);
    // A device back from weeks at sea has only an expired token, and must still learn of a deletion.
    if (objection === "ACCOUNT_DELETED") throw turnAway(objection);
    if (claims.expiresAt <= clock()) throw turnAway("TOKEN_EXPIRED");
    if (objection) throw turnAway(objection);
    return claims;
  };
}
