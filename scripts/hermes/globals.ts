/**
 * What a phone's runtime supplies and the bare 0.12 VM lacks. Whatever a phone lacks too, such as
 * `toSorted` and `Object.groupBy`, stays missing, so that its use fails here first.
 */
declare function print(...values: unknown[]): void;

function supply(target: object, name: string, value: unknown): void {
  if (name in target) return;
  Object.defineProperty(target, name, { value, writable: true, configurable: true });
}

function at(this: ArrayLike<unknown>, index: number): unknown {
  return this[index < 0 ? this.length + index : index];
}

supply(globalThis, "console", { log: print, info: print, warn: print, error: print });
// The VM's only clock ticks in milliseconds: time many calls together.
supply(globalThis, "performance", { now: () => Date.now() });
supply(Array.prototype, "at", at);
supply(String.prototype, "at", at);
supply(Object, "hasOwn", (target: object, key: PropertyKey) =>
  Object.prototype.hasOwnProperty.call(target, key),
);

export {};
