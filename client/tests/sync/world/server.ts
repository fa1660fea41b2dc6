import type { Content } from "@maritime/domain/records/wire";
import BetterSqlite from "better-sqlite3";
import { deleteAccount } from "../../../../server/src/accounts/erase";
import { type App, buildApp } from "../../../../server/src/app";
import { migrate } from "../../../../server/src/database/migrate";
import { openSqlite } from "../../../../server/src/database/sqlite";
import { readSettings } from "../../../../server/src/settings";
import { insertMember } from "../../../../server/tests/support/members";
import { claimsIn, tokenAnswer } from "../../standIns/signIn";
import type { VirtualTime } from "./time";

export interface Request {
  method: string;
  /** With its query. */
  path: string;
  headers: Record<string, string>;
  body?: string;
}

export interface Response {
  status: number;
  body: string;
  headers?: Record<string, string>;
}

export interface ServerRow {
  ownerId: string;
  collection: string;
  id: string;
  counter: number;
  version: string;
  value: Content | null;
}

export interface Broadcast {
  rooms: Set<string>;
  except: Set<string>;
  name: string;
  data: any;
}

export type Backup = Map<string, unknown[][]>;

export const SERVER_URL = "https://server.test";
export const START_MS = Date.UTC(2026, 0, 1);
const TOKEN_LIFE_S = 3600;

export const json = (status: number, body: unknown, headers = {}): Response => ({
  status,
  body: JSON.stringify(body),
  headers,
});

/** The real API on SQLite in memory. Only the issuing of tokens is stood in for. */
export class SimServer {
  time!: VirtualTime;
  onBroadcast: (broadcast: Broadcast) => void = () => {};
  /** Tokens issued before these moments are refused. */
  private accessFrom = 0;
  private refreshFrom = 0;
  private serial = 0;
  private app!: App;
  private blank!: Backup;
  private readonly file = new BetterSqlite(":memory:");
  private readonly statements = new Map<string, BetterSqlite.Statement>();

  /** It is slow to build, so one serves many histories. */
  static async start(): Promise<SimServer> {
    const server = new SimServer();
    const db = openSqlite(server.file);
    await migrate(db);
    server.blank = server.backUp();
    server.app = buildApp({
      db,
      clock: () => START_MS + Math.floor(server.time.now),
      settings: readSettings({}),
      async readToken(token) {
        const { sub, exp, jti } = claimsIn(token);
        return {
          memberId: sub,
          signInId: sub,
          expiresAt: jti < server.accessFrom ? 0 : exp * 1000,
        };
      },
    });
    server.app.context.io.sockets.adapter.broadcast = ({ data: [name, data] }, options) =>
      server.onBroadcast({ except: new Set(), ...options, name, data });
    await server.app.http.ready();
    return server;
  }

  reset(time: VirtualTime): void {
    this.time = time;
    this.restore(this.blank);
  }

  async addAccount(id: string): Promise<void> {
    await insertMember(this.app.context.db, { id });
  }

  deleteAccount(id: string): Promise<void> {
    return deleteAccount(this.app.context, id);
  }

  expireAccessTokens(): void {
    this.accessFrom = ++this.serial;
  }

  /** As after 90 days at sea: only a new sign-in helps. */
  expireSignIns(): void {
    this.accessFrom = this.refreshFrom = ++this.serial;
  }

  reviveSignIns(): void {
    this.refreshFrom = 0;
  }

  query<Row>(text: string, ...values: unknown[]): Row[] {
    return this.prepare(text).all(...values) as Row[];
  }

  rows(ownerId: string): ServerRow[] {
    return this.query<any>(`select * from records where "ownerId" = ?`, ownerId).map((row) => ({
      ...row,
      value: JSON.parse(row.value),
    }));
  }

  wasIssued(version: string): boolean {
    return this.query(`select 1 from "recordVersions" where version = ?`, version).length > 0;
  }

  backUp(): Backup {
    const tables = this.query<{ name: string }>(
      "select name from pragma_table_list where schema = 'main' and type = 'table' and name not like 'sqlite%'",
    );
    const rowsOf = (table: string) => this.prepare(`select * from "${table}"`).raw().all();
    return new Map(tables.map(({ name }) => [name, rowsOf(name) as unknown[][]]));
  }

  restore(backup: Backup): void {
    this.file.pragma("foreign_keys = OFF");
    for (const [table, rows] of backup) {
      this.prepare(`delete from "${table}"`).run();
      for (const row of rows) {
        this.prepare(`insert into "${table}" values (${row.map(() => "?")})`).run(row);
      }
    }
    this.file.pragma("foreign_keys = ON");
  }

  /** A GET as this account, for a test's own eyes. */
  async read(accountId: string, path: string): Promise<any> {
    const headers = { authorization: `Bearer ${this.issueTokens(accountId).access_token}` };
    return JSON.parse((await this.handle({ method: "GET", path, headers })).body);
  }

  async handle(request: Request): Promise<Response> {
    const { method, path, headers, body } = request;
    if (path.startsWith("/auth/")) return this.answerSignIn(new URLSearchParams(body));
    if (path === "/api/account") {
      const answer = await this.handle({ ...request, path: "/api/profile" });
      const profile = JSON.parse(answer.body);
      // Accounts "ann" and "ann-2" belong to one person.
      const email = `${profile.id?.split("-")[0]}@example.com`;
      return answer.status === 200 ? json(200, { id: profile.id, email, profile }) : answer;
    }
    const reply = await this.app.http.inject({ method: method as "GET", url: path, headers, body });
    return { status: reply.statusCode, body: reply.body, headers: reply.headers as never };
  }

  private issueTokens(accountId: string) {
    const now = Math.floor((START_MS + this.time.now) / 1000);
    return tokenAnswer({ sub: accountId, iat: now, exp: now + TOKEN_LIFE_S, jti: ++this.serial });
  }

  /** A code is an account's id. */
  private answerSignIn(form: URLSearchParams): Response {
    if (form.has("token")) return json(200, {});
    const { sub, jti } = form.has("code")
      ? { sub: form.get("code")!, jti: Infinity }
      : claimsIn(form.get("refresh_token")!);
    const stands = this.query("select 1 from members where id = ? and standing = 'active'", sub);
    return stands.length > 0 && jti >= this.refreshFrom
      ? json(200, this.issueTokens(sub))
      : json(400, { error: "invalid_grant" });
  }

  private prepare(text: string): BetterSqlite.Statement {
    if (!this.statements.has(text)) this.statements.set(text, this.file.prepare(text));
    return this.statements.get(text)!;
  }
}
