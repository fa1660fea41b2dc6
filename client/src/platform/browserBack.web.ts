/**
 * While `isHeld`, the browser's Back and Forward wait for `mayGo`. The router does not ask a form
 * about them. A browser may refuse to wait, and then the form's kept draft is the safeguard.
 */
export function holdBrowserBack(isHeld: () => boolean, mayGo: () => Promise<boolean>): () => void {
  if (!("navigation" in window)) return () => undefined;
  const onNavigate = async (event: NavigateEvent): Promise<void> => {
    const byButton = event.navigationType === "traverse" && event.userInitiated;
    if (!byButton || !event.cancelable || !isHeld()) return;
    event.preventDefault();
    if (await mayGo()) navigation.traverseTo(event.destination.key);
  };
  navigation.addEventListener("navigate", onNavigate);
  return () => navigation.removeEventListener("navigate", onNavigate);
}
