import { afterAll, beforeAll, describe } from "vitest";
import {
  type DatabaseKind,
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from "./server";

export const describeWithPostgres = describe.skipIf(!process.env.TEST_POSTGRES_URL);

/** Runs a suite on each database, with one server that is ready inside tests and hooks. */
export function describeOnBothDatabases(
  name: string,
  suite: (server: TestServer, database: DatabaseKind) => void,
  options: TestServerOptions = {},
): void {
  for (const database of ["SQLite", "PostgreSQL"] as const) {
    (database === "SQLite" ? describe : describeWithPostgres)(`${name}, on ${database}`, () => {
      const server = {} as TestServer;
      beforeAll(async () => void Object.assign(server, await startTestServer(database, options)));
      afterAll(() => server.close?.());
      suite(server, database);
    });
  }
}
