import { Kysely, PostgresDialect, type PostgresPoolClient } from "kysely";
import pg from "pg";
import type { Database, Tables } from "./tables";

const MAX_NAMED_STATEMENTS = 500;
const CONNECT_TIMEOUT_MS = 10_000;

export function createPool(connectionString: string, max: number): pg.Pool {
  const types = new pg.TypeOverrides();
  // Counters, counts and times in milliseconds all fit a double, and SQLite gives numbers too.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    max,
    types,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // An error with no listener ends the process when PostgreSQL restarts. The query that was
  // under way still fails by itself, and the pool replaces the connection.
  const ignore = () => {};
  pool.on("error", ignore);
  pool.on("connect", (client) => client.on("error", ignore));
  return pool;
}

/** Names its statements, so that PostgreSQL parses and plans each once a connection. */
export function openPostgres(connectionString: string): Database {
  const pool = createPool(connectionString, 16);
  const names = new Map<string, string>();
  const nameOf = (text: string) => {
    if (!names.has(text) && names.size < MAX_NAMED_STATEMENTS) names.set(text, `s${names.size}`);
    return names.get(text);
  };

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]) =>
      client.query({ text, values, name: values.length > 0 ? nameOf(text) : undefined });
    return { query, release: () => client.release() } as unknown as PostgresPoolClient;
  }

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: { connect, end: () => pool.end() } }),
  });
}
