import type { Migration } from "kysely";

interface Stamped {
  id: string;
  createdAt: string;
  updatedAt: string;
}

// Only the columns that this server touches itself. better-auth reads and writes the rest.
declare module "../database/tables" {
  interface Tables {
    logins: Stamped & { name: string; email: string; emailVerified: number };
    passwords: Stamped & {
      accountId: string;
      providerId: string;
      userId: string;
      password: string;
    };
    /** One device's sign-in. Removing the row revokes it. */
    signIns: Stamped & { memberId: string; token: string; expiresAt: string };
    verification: { expiresAt: string };
    oauthClient: Record<string, string | number>;
    oauthRefreshToken: {
      token: string;
      sessionId: string;
      revoked: string | null;
      expiresAt: string;
    };
    oauthAccessToken: { expiresAt: string };
  }
}

/**
 * The tables of better-auth and its OAuth provider. Both databases hold them as SQLite does, with
 * times as ISO text and flags as integers, so that rows move between the two unchanged.
 * A test compares this with what better-auth expects.
 */
const TABLES: Record<string, Shape> = {
  logins: {
    text: "name email image createdAt updatedAt",
    integer: "emailVerified",
    unique: "email",
  },
  passwords: {
    text: `accountId providerId password accessToken refreshToken idToken accessTokenExpiresAt
      refreshTokenExpiresAt scope createdAt updatedAt`,
    owners: { userId: "logins" },
  },
  signIns: {
    text: "token expiresAt ipAddress userAgent createdAt updatedAt",
    owners: { memberId: "logins" },
    unique: "token",
  },
  verification: { text: "identifier value expiresAt createdAt updatedAt", indexed: "identifier" },
  oauthClient: {
    text: `clientId clientSecret clientDiscoveryId subjectType scopes clientCredentialsScopes userId
      createdAt updatedAt name uri icon contacts tos policy softwareId softwareVersion
      softwareStatement redirectUris postLogoutRedirectUris backchannelLogoutUri
      tokenEndpointAuthMethod applicationType jwks jwksUri grantTypes responseTypes referenceId
      metadata`,
    integer: `disabled skipConsent enableEndSession backchannelLogoutSessionRequired requirePKCE
      dpopBoundAccessTokens`,
  },
  oauthResource: {
    text: `identifier name signingAlgorithm signingKeyId allowedScopes customClaims createdAt
      updatedAt metadata`,
    integer: "accessTokenTtl refreshTokenTtl dpopBoundAccessTokensRequired disabled policyVersion",
    unique: "identifier",
  },
  oauthRefreshToken: {
    text: `token clientId referenceId authorizationCodeId resources requestedUserInfoClaims
      expiresAt createdAt revoked rotatedAt rotationReplayResponse rotationReplayExpiresAt authTime
      confirmation scopes`,
    owners: { sessionId: "signIns", userId: "logins" },
    unique: "token",
  },
  oauthAccessToken: {
    text: `token clientId referenceId authorizationCodeId resources requestedUserInfoClaims
      refreshId expiresAt createdAt revoked confirmation scopes`,
    owners: { sessionId: "signIns", userId: "logins" },
  },
};

/** Lists of column names, besides `id`. A row goes when the row that owns it does. */
interface Shape {
  text: string;
  integer?: string;
  owners?: Record<string, string>;
  unique?: string;
  indexed?: string;
}

const words = (list = "") => list.match(/\w+/g) ?? [];

export const signInMigration: Migration = {
  async up(db) {
    for (const [name, { text, integer, owners = {}, unique, indexed }] of Object.entries(TABLES)) {
      let table = db.schema.createTable(name).addColumn("id", "text", (id) => id.primaryKey());
      for (const column of words(text)) table = table.addColumn(column, "text");
      for (const column of words(integer)) table = table.addColumn(column, "integer");
      for (const [column, owner] of Object.entries(owners)) {
        table = table.addColumn(column, "text", (id) =>
          id.references(`${owner}.id`).onDelete("cascade"),
        );
      }
      if (unique) table = table.addUniqueConstraint(`${name}_${unique}`, [unique as never]);
      await table.execute();
      for (const column of [...Object.keys(owners), ...words(indexed)]) {
        await db.schema.createIndex(`${name}_${column}`).on(name).column(column).execute();
      }
    }
  },
};
