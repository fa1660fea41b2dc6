/** Gives a claim up, and resolves once another can take it. */
export type Release = () => Promise<unknown>;

const heldInThisTab = new Set<string>();

/**
 * Takes a name for as long as this tab lives, or gives null if it is taken already.
 * A phone is one tab, and a browser has Web Locks only on HTTPS and on localhost.
 */
export async function claim(name: string): Promise<Release | null> {
  const locks = globalThis.navigator?.locks;
  if (!locks) {
    if (heldInThisTab.has(name)) return null;
    heldInThisTab.add(name);
    return async () => heldInThisTab.delete(name);
  }
  return new Promise((answer, fail) => {
    const held: Promise<unknown> = locks.request(name, { ifAvailable: true }, (lock) => {
      if (!lock) return answer(null);
      return new Promise<void>((letGo) => answer(() => (letGo(), held)));
    });
    held.catch(fail);
  });
}
