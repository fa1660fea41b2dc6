import type { AlertButton } from "react-native";
import { proxy, ref } from "valtio";
import { systemAlert } from "@/platform/systemAlert";

interface Wording {
  title: string;
  message?: string;
  cancelLabel?: string;
}

interface Choice<Value> {
  value: Value;
  label: string;
  destructive?: boolean;
}

export interface OpenDialog extends Wording {
  /** The last one cancels. */
  buttons: AlertButton[];
}

export const dialogQueue = proxy<OpenDialog[]>([]);

/** Asks which of two things to do (Android has room for no more). Cancelling gives null. */
export function choose<Value>(
  question: Wording & { choices: readonly Choice<Value>[] },
): Promise<Value | null> {
  return new Promise((resolve) => {
    const onDismiss = (): void => resolve(null);
    const buttons = question.choices.map<AlertButton>(({ value, label, destructive }) => ({
      text: label,
      style: destructive ? "destructive" : "default",
      onPress: () => resolve(value),
    }));
    const cancel: AlertButton = {
      text: question.cancelLabel ?? "Cancel",
      style: "cancel",
      onPress: onDismiss,
    };
    if (systemAlert)
      systemAlert(question.title, question.message, [cancel, ...buttons], {
        cancelable: true,
        onDismiss,
      });
    else dialogQueue.push(ref({ ...question, buttons: [...buttons, cancel] }));
  });
}

export async function confirm(
  question: Wording & { confirmLabel: string; destructive?: boolean },
): Promise<boolean> {
  const { confirmLabel: label, destructive } = question;
  return (await choose({ ...question, choices: [{ value: true, label, destructive }] })) ?? false;
}

/** Says something that needs no answer, such as why an action is blocked. */
export async function inform(title: string, message?: string): Promise<void> {
  await choose({ title, message, cancelLabel: "OK", choices: [] });
}

export function reasonOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Runs an action that can fail, and shows the reason under `failureTitle` if it does. */
export async function attempt(
  failureTitle: string,
  action: () => Promise<unknown>,
): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    await inform(failureTitle, reasonOf(error));
    return false;
  }
}
