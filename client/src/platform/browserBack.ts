/** A phone's back gesture goes through the navigator, which a form can already stop. */
export function holdBrowserBack(
  _isHeld: () => boolean,
  _mayGo: () => Promise<boolean>,
): () => void {
  return () => undefined;
}
