import { EMPTY_PASTE, propose } from "@maritime/domain/fleet/description/proposal";

/** The figures and IMO number that the paste screen fills in before the user answers anything. */
export function descriptionCase({ text }: { text: string }): unknown {
  const { refusal, values } = propose({ ...EMPTY_PASTE, text }, []);
  if (refusal) return { error: refusal.code };
  const { name, ...figures } = values;
  return Object.fromEntries(Object.entries(figures).filter(([, value]) => value !== null));
}
