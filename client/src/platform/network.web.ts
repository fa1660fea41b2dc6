export function watchNetwork(hear: (hasNetwork: boolean) => void): () => void {
  const watching = new AbortController();
  window.addEventListener("online", () => hear(true), watching);
  window.addEventListener("offline", () => hear(false), watching);
  return () => watching.abort();
}
