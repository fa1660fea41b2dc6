/** How the tabs of one browser take turns and keep each other informed. A phone is one tab. */
export interface TabLink {
  /** Runs `task` while nothing else, in any tab, holds the lock of this name. */
  exclusive<Result>(name: string, task: () => Promise<Result>): Promise<Result>;
  /** Sends a JSON value to every other tab. */
  tell(topic: string, message: unknown): void;
  listen(topic: string, hear: (message: unknown) => void): () => void;
}

export function createLoneTab(): TabLink {
  const tails = new Map<string, Promise<unknown>>();
  return {
    exclusive(name, task) {
      const result = (tails.get(name) ?? Promise.resolve()).then(task);
      tails.set(
        name,
        result.catch(() => {}),
      );
      return result;
    },
    tell() {},
    listen: () => () => {},
  };
}
