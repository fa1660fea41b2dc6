/** A seeded source of chance (mulberry32). */
export class Dice {
  constructor(private state: number) {}

  next(): number {
    let mixed = (this.state = (this.state + 0x6d2b79f5) | 0);
    mixed = Math.imul(mixed ^ (mixed >>> 15), mixed | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }

  chance(share: number): boolean {
    return this.next() < share;
  }

  below(limit: number): number {
    return Math.floor(this.next() * limit);
  }

  pick<Item>(items: readonly Item[]): Item | undefined {
    return items[this.below(items.length)];
  }
}

interface Event {
  at: number;
  run: (() => unknown) | null;
}

const settle = () => new Promise((resolve) => setImmediate(resolve));

/** Runs one event at a time, and all that it sets off, so a seed always gives the same history. */
export class VirtualTime {
  now = 0;
  /** Soonest last. */
  private readonly events: Event[] = [];

  after(ms: number, run: () => unknown): () => void {
    const event: Event = { at: this.now + ms, run };
    let place = this.events.length;
    while (place > 0 && this.events[place - 1]!.at <= event.at) place--;
    this.events.splice(place, 0, event);
    return () => void (event.run = null);
  }

  /** False if the time ran out first. */
  async until(isDone: () => boolean, withinMs = 3_600_000): Promise<boolean> {
    const deadline = this.now + withinMs;
    await settle();
    while (!isDone()) {
      const event = this.events.at(-1);
      if (!event || event.at > deadline) {
        this.now = deadline;
        return false;
      }
      this.events.pop();
      if (!event.run) continue;
      this.now = event.at;
      await event.run();
      await settle();
    }
    return true;
  }

  async pass(ms: number): Promise<void> {
    await this.until(() => false, ms);
  }

  /** Lets time pass until the work is done. */
  async finish<Result>(work: Promise<Result>): Promise<Result> {
    let isDone = false;
    const done = () => (isDone = true);
    work.then(done, done);
    if (!(await this.until(() => isDone))) throw new Error("The work never finished.");
    return work;
  }
}
