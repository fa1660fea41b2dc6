/** Null while no button is down. */
let waiting: (() => void)[] | null = null;

function endPress(): void {
  waiting?.forEach((action) => setTimeout(action));
  waiting = null;
}

addEventListener("mousedown", () => (waiting ??= []), true);
addEventListener("mouseup", endPress, true);
// A select's own menu can swallow the mouseup.
addEventListener("keydown", endPress, true);

/**
 * Holds an action until the click under way has landed. A field is left on mouse-down, and an error
 * shown at that moment would move the control away before the button comes up.
 */
export function afterPress(action: () => void): void {
  if (waiting) waiting.push(action);
  else action();
}
