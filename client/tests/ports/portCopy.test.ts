import { findCataloguePort } from "@maritime/domain/ports/catalogue";
import type { PortChanges } from "@maritime/domain/ports/imported";
import { expect, test, vi } from "vitest";
import { openPortCopy } from "@/ports/portCopy";
import type { AccountCache } from "@/sync/engine/cache";

function memoryCache() {
  const values = new Map<string, any>();
  const cache: AccountCache = {
    get: async (key) => values.get(key) ?? null,
    entries: async (prefix) =>
      structuredClone([...values].filter(([key]) => key.startsWith(prefix))),
    set: (key, value) => cache.setMany([[key, value]]),
    setMany: async (entries) =>
      entries.forEach(([key, value]) => values.set(key, structuredClone(value))),
    remove: (key) => cache.removeMany([key]),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  return { cache, values };
}

function page(cursor: string, ids: string[], rest: Partial<PortChanges> = {}): PortChanges {
  const ports = ids.map((id) => ({ place: findCataloguePort(id)! }));
  return { cursor, ports, reset: false, more: false, ...rest };
}

/** Opens the copy afresh, as after a restart, and lets it meet these answers. */
async function restart(cache: AccountCache, ...answers: PortChanges[]) {
  const copy = await openPortCopy(cache);
  const fetchChanges = vi.fn(
    async (_after: string) => answers.shift() ?? Promise.reject(new Error("No link")),
  );
  const onChange = vi.fn();
  await copy.update(fetchChanges, onChange).catch(() => {});
  return {
    ids: copy
      .ports()
      .map(({ place }) => place.id)
      .sort(),
    asked: fetchChanges.mock.calls.flat(),
    changes: onChange.mock.calls.length,
  };
}

test("a download that is cut off resumes, and an unchanged list costs one request", async () => {
  const { cache } = memoryCache();
  expect(await restart(cache, page("1", ["NLRTM"], { more: true }))).toEqual({
    ids: ["NLRTM"],
    asked: ["", "1"],
    changes: 1,
  });
  expect((await restart(cache, page("2", ["NLAMS"]))).asked).toEqual(["1"]);
  expect(await restart(cache, page("2", []))).toEqual({
    ids: ["NLAMS", "NLRTM"],
    asked: ["2"],
    changes: 0,
  });
});

test("a reset drops what the server no longer has", async () => {
  const { cache } = memoryCache();
  await restart(cache, page("2", ["NLRTM", "BRSSZ"]));
  await restart(cache, page("1", ["DEHAM"], { reset: true }));
  expect((await restart(cache)).ids).toEqual(["DEHAM"]);
});

test("a lost value is fetched again", async () => {
  const { cache, values } = memoryCache();
  await restart(cache, page("2", ["NLRTM", "BRSSZ"]));
  values.delete("ports:imported:BR");
  expect((await restart(cache)).asked).toEqual([""]);
});
