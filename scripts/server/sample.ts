/**
 * Keeps a sample of the server's database in the present format, with what it exports. Run it
 * once for each new format. The samples of released formats are never made again.
 */
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { snapshot } from "../../server/src/backups/snapshot";
import { STORED_FORMAT } from "../../server/src/database/migrations";
import { sqlitePath } from "../../server/src/database/open";
import { exportOf, populate } from "../../server/tests/support/populate";
import { startTestServer } from "../../server/tests/support/server";

const server = await startTestServer();
const { author, supplier } = await populate(server.url);
const exports = [await exportOf(author), await exportOf(supplier)];
// No signing key belongs in a repository. A server makes new ones when it finds none.
await server.db.deleteFrom("install").where("name", "=", "keys").execute();

const copy = join(server.settings.DATA_DIR, "sample.sqlite");
snapshot(sqlitePath(server.settings), copy);
const name = join(
  import.meta.dirname,
  `../../server/tests/database/samples/format-${STORED_FORMAT}`,
);
writeFileSync(`${name}.sqlite.gz`, gzipSync(readFileSync(copy)));
writeFileSync(`${name}.json`, `${JSON.stringify(exports, null, 2)}\n`);
await server.close();
