import type { ImportedPort, PortChanges } from "@maritime/domain/ports/imported";
import type { AccountCache } from "@/sync/engine/cache";

const CURSOR_KEY = "ports:cursor";
/** Ports are shelved by the start of their id, which keeps each value far below Android's 2 MB. */
const SHELF_PREFIX = "ports:imported:";

type Shelf = Record<string, ImportedPort>;

function shelfKey({ place: { id } }: ImportedPort): string {
  return SHELF_PREFIX + (id.startsWith("WPI-") ? id.slice(0, 5) : id.slice(0, 2));
}

interface Mark {
  cursor: string;
  /** How many ports were stored, so that a lost shelf is noticed. */
  count: number;
}

export interface PortCopy {
  ports(): ImportedPort[];
  /** Fetches and stores whatever has changed. `onChange` follows, even if the link fails part-way. */
  update(
    fetchChanges: (after: string) => Promise<PortChanges>,
    onChange: () => void,
  ): Promise<void>;
}

/** A device's copy of a server's imported ports. */
export async function openPortCopy(cache: AccountCache): Promise<PortCopy> {
  const shelves = new Map(await cache.entries<Shelf>(SHELF_PREFIX));
  const ports = (): ImportedPort[] => [...shelves.values()].flatMap(Object.values);
  const mark = await cache.get<Mark>(CURSOR_KEY);
  let cursor = mark && mark.count <= ports().length ? mark.cursor : "";

  async function store(page: PortChanges): Promise<void> {
    if (page.reset) {
      await cache.removeMany([CURSOR_KEY, ...shelves.keys()]);
      shelves.clear();
    }
    const touched = new Map<string, Shelf>();
    for (const port of page.ports) {
      const key = shelfKey(port);
      const shelf = shelves.get(key) ?? {};
      shelf[port.place.id] = port;
      shelves.set(key, shelf);
      touched.set(key, shelf);
    }
    // Ports first, so that the cursor never passes one that was not stored.
    await cache.setMany([...touched]);
    await cache.set(CURSOR_KEY, { cursor: page.cursor, count: ports().length } satisfies Mark);
    cursor = page.cursor;
  }

  return {
    ports,
    async update(fetchChanges, onChange) {
      let changed = false;
      try {
        let page: PortChanges;
        do {
          page = await fetchChanges(cursor);
          changed ||= page.reset || page.ports.length > 0;
          if (changed) await store(page);
        } while (page.more);
      } finally {
        if (changed) onChange();
      }
    },
  };
}
