import { createHash, generateKeyPairSync, type JsonWebKey, randomBytes } from "node:crypto";
import { settleInstall } from "../database/install";
import type { Database } from "../database/tables";

export interface Keys {
  secret: string;
  publicKey: JsonWebKey;
  privateKey: JsonWebKey;
}

export function newSecret(): string {
  return randomBytes(32).toString("base64url");
}

/** Tokens are stored only as this, so reading a table gives none away. */
export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}

/** Made at the first start and kept in the database, so all processes and backups share them. */
export async function openKeys(db: Database): Promise<Keys> {
  const { publicKey, privateKey } = generateKeyPairSync("ed25519");
  const fresh: Keys = {
    secret: newSecret(),
    publicKey: publicKey.export({ format: "jwk" }),
    privateKey: privateKey.export({ format: "jwk" }),
  };
  return JSON.parse(await settleInstall(db, "keys", JSON.stringify(fresh))) as Keys;
}
