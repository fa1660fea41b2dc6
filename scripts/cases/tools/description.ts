import { figuresOf, readDescriptions } from "@maritime/domain/fleet/description/description";

/** What the paste screen fills in before the user answers anything. */
export function descriptionCase({ text }: { text: string }): unknown {
  const { ships, refusal } = readDescriptions(text);
  if (refusal) return { error: refusal.code };
  // With several ships, the screen first asks which one.
  const ship = ships.length === 1 ? ships[0] : undefined;
  return ship ? { imo: ship.imo?.text, ...figuresOf(ship) } : {};
}
