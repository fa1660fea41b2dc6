/** Calls back when a new release is ready to take over. On a phone the app store does this. */
export function watchForRelease(_onReady: (takeUp: () => void) => void): void {}
