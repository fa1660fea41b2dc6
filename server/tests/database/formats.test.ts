import { readFileSync, writeFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { type Collection, COLLECTIONS } from "@maritime/domain/records/collections";
import BetterSqlite from "better-sqlite3";
import { describe, expect, onTestFinished, test } from "vitest";
import { writeInstall } from "../../src/database/install";
import { STORED_FORMAT } from "../../src/database/migrations";
import { openDatabase, sqlitePath } from "../../src/database/open";
import { describeOnBothDatabases } from "../support/databases";
import { everyRow, exportOf, SHARED_ID } from "../support/populate";
import { newInstall, runAdmin, startTestServer } from "../support/server";
import { signInDevice } from "../support/sign-in";

const sample = (name: string) => readFileSync(new URL(`samples/${name}`, import.meta.url));

async function installFrom(format: number) {
  const install = await newInstall("SQLite");
  onTestFinished(install.remove);
  writeFileSync(sqlitePath(install.settings), gunzipSync(sample(`format-${format}.sqlite.gz`)));
  return install;
}

// A new format fails here until `npm run sample:server` has kept its sample.
describe.each(Array.from({ length: STORED_FORMAT }, (_, index) => index + 1))(
  "format %i",
  (format) => {
    test("opens whole: members sign in, export what they had, and carry on", async () => {
      const server = await startTestServer("SQLite", await installFrom(format));
      onTestFinished(server.close);

      for (const expected of JSON.parse(String(sample(`format-${format}.json`)))) {
        const member = await signInDevice(server.url, {
          email: expected.account.email,
          mode: "in",
        });
        const exported = await exportOf(member);
        expect(exported).toMatchObject(expected);

        for (const collection of Object.keys(COLLECTIONS) as Collection[]) {
          for (const record of exported[collection]) {
            const headers = { "if-match": `"${record.version}"` };
            const saved = await member.put(
              `/api/${collection}/${record.id}`,
              { ...record, edited: true },
              headers,
            );
            expect(saved.status, `${collection}: ${saved.body.message}`).toBe(200);
          }
        }
        expect((await member.get("/api/board")).body.requests).toMatchObject([{ id: SHARED_ID }]);
      }
    });

    test("is migrated to the same tables as a new install has", async () => {
      const fresh = await newInstall("SQLite");
      onTestFinished(fresh.remove);
      const [migrated, made] = await Promise.all(
        [await installFrom(format), fresh].map(async ({ settings }) => {
          const db = await openDatabase(settings);
          const tables = await db.introspection.getTables().finally(() => db.destroy());
          return tables.map(({ name, columns }) => [
            name,
            columns.map((column) => column.name).sort(),
          ]);
        }),
      );
      expect(migrated).toEqual(made);
    });
  },
);

test("a SQLite file of a newer format stops the start, and no byte of it changes", async () => {
  const { environment, settings } = await installFrom(STORED_FORMAT);
  const path = sqlitePath(settings);
  new BetterSqlite(path)
    .exec(`update install set value = '${STORED_FORMAT + 1}' where name = 'format'`)
    .close();
  const before = readFileSync(path);
  expect(await runAdmin(environment, "serve")).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("newer release"),
  });
  expect(readFileSync(path).equals(before)).toBe(true);
});

describeOnBothDatabases("a database of a newer format", (server) => {
  test("is refused, untouched", async () => {
    await server.member();
    await writeInstall(server.db, "format", String(STORED_FORMAT + 1));
    const before = await everyRow(server.db);
    await expect(openDatabase(server.settings)).rejects.toThrow("newer release");
    expect(await everyRow(server.db)).toEqual(before);
  });
});
