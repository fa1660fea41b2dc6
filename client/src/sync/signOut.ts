import { session } from "@/session/session";
import { attempt, confirm } from "@/ui/dialog";
import { counted } from "@/ui/format";
import { deviceSync } from "./deviceSync";

function warnings(): string[] {
  const { pendingCount, attentionCount, online } = deviceSync.status;
  const unsent = pendingCount + attentionCount;
  const { hasToken } = session.state;
  return [
    unsent > 0 &&
      `${counted(unsent, "change has", "changes have")} not been sent. Unsent work stays on this device, and is sent when you next sign in here.`,
    `${unsent > 0 ? "Everything else is" : "Your records are"} removed from this device.`,
    hasToken && "The server keeps its copy.",
    !hasToken && "If the server no longer knows this account, export its records first.",
    (!online || !hasToken) && "There is no way back in until you have a link.",
  ].filter((warning) => warning !== false);
}

/** Says what signing out leaves and removes, then does it. False if the member stays. */
export async function signOutWithWarning(): Promise<boolean> {
  const question = { title: "Sign out?", message: warnings().join(" ") };
  if (!(await confirm({ ...question, confirmLabel: "Sign out", destructive: true }))) return false;
  return attempt("Sign-out did not finish", () => deviceSync.signOut());
}
