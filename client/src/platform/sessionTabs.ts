/** The other tabs that share this sign-in. */
export interface SessionTabs {
  /** Runs `work` while no other tab runs any. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result>;
  announce(): void;
  onAnnounce(listener: () => void): void;
}

/** A phone runs one copy of the app. */
export const sessionTabs: SessionTabs = {
  exclusively: (work) => work(),
  announce() {},
  onAnnounce() {},
};
