import { execFile, execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { promisify } from "node:util";
import pg from "pg";
import { freePort } from "./ports";

export const POSTGRES_MISSING =
  "PostgreSQL is not installed: apt-get install postgresql, or brew install postgresql";

/** Debian keeps the server's programs off PATH. */
export function findPostgres(): string | undefined {
  const debian = "/usr/lib/postgresql";
  const versions = existsSync(debian) ? readdirSync(debian).reverse() : [];
  return [
    ...(process.env.PATH ?? "").split(delimiter),
    ...versions.map((version) => join(debian, version, "bin")),
  ].find((folder) => existsSync(join(folder, "initdb")));
}

/** PostgreSQL refuses to run as root. */
function ordinaryUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync("id", [flag, "nobody"]));
  return { uid: id("-u"), gid: id("-g") };
}

export interface Cluster {
  url: string;
  restart(): Promise<void>;
  stop(): Promise<void>;
}

/** A throw-away cluster on loopback. Only a `durable` one flushes its commits. */
export async function startPostgres({ durable = false } = {}): Promise<Cluster> {
  const programs = findPostgres();
  if (!programs) throw new Error(POSTGRES_MISSING);
  const folder = mkdtempSync(join(tmpdir(), "maritime-postgres-"));
  const user = ordinaryUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...words: string[]) =>
    promisify(execFile)(join(programs, program), ["-D", "data", ...words], {
      cwd: folder,
      ...user,
    });

  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -k '' -N 300 -c fsync=${durable}`;
  const control = async (...words: string[]) =>
    void (await run("pg_ctl", "-w", "-l", "log", "-o", options, ...words));
  await run("initdb", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-locale", "--no-sync");
  await control("start");
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    restart: () => control("-m", "fast", "restart"),
    async stop() {
      if (!existsSync(folder)) return;
      await control("-m", "immediate", "stop");
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** Makes an empty database in a cluster, and gives its address. */
export async function createDatabase(clusterUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(name, clusterUrl).href;
}
