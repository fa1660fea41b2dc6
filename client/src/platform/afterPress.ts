/** A phone's press stays with its control wherever that moves, so nothing has to wait. */
export function afterPress(action: () => void): void {
  action();
}
