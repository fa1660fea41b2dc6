import type { BoardChanges } from "@maritime/domain/requests/wire";
import {
  applyChanges,
  applyEvent,
  type BoardCopy,
  type BoardEvent,
  catchUpQuery,
} from "./boardCopy";

export interface FeedParts {
  memberId?: string;
  fetchChanges(query: ReturnType<typeof catchUpQuery>): Promise<BoardChanges>;
  /** Runs while the copy still holds what a restored server has lost. */
  beforeApplying(changes: BoardChanges): Promise<void>;
}

/** Keeps a copy in step with the server, from events and catch-ups that may overlap in any way. */
export class BoardFeed {
  /** How often the copy has been replaced, which makes any page fetched before it void. */
  generation = 0;
  private heardMeanwhile: BoardEvent[] | null = null;
  private running: Promise<void> | null = null;
  private isWanted = false;

  constructor(
    readonly copy: BoardCopy,
    private readonly parts: FeedParts,
  ) {}

  hear(event: BoardEvent): void {
    applyEvent(this.copy, event);
    this.heardMeanwhile?.push(event);
  }

  /** Resolves once the copy holds everything that was committed before this call. */
  catchUp(): Promise<void> {
    this.isWanted = true;
    return (this.running ??= this.run());
  }

  private async run(): Promise<void> {
    try {
      while (this.isWanted) {
        this.isWanted = false;
        await this.fetchOnce();
      }
    } finally {
      this.heardMeanwhile = this.running = null;
    }
  }

  private async fetchOnce(): Promise<void> {
    const heard: BoardEvent[] = (this.heardMeanwhile = []);
    const changes = await this.parts.fetchChanges(catchUpQuery(this.copy, this.parts.memberId));
    await this.parts.beforeApplying(changes);
    applyChanges(this.copy, changes);
    if (!changes.replaces) return;
    this.generation++;
    // The answer already accounts for all before its cursor, a block's hiding included.
    for (const event of heard) {
      if (event.data && event.data.revision > changes.cursor) applyEvent(this.copy, event);
    }
  }
}
