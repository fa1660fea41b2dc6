import { findPostgres, POSTGRES_MISSING, startPostgres } from "./postgres";

/** One cluster for the whole run. Each test server gets a database of its own in it. */
export default async function setUp() {
  if (!findPostgres()) {
    if (process.env.CI === "true") throw new Error(POSTGRES_MISSING);
    console.warn(`Skipped: the server's tests on PostgreSQL. ${POSTGRES_MISSING}`);
    return undefined;
  }
  const cluster = await startPostgres();
  process.env.TEST_POSTGRES_URL = cluster.url;
  return cluster.stop;
}
