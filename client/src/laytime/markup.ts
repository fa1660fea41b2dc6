/** HTML that is safe to print as it stands. Only `markup` makes one. */
export interface Markup {
  readonly html: string;
}

type Part = Markup | string | number | false | null | readonly Part[];

const ENTITIES: Record<string, string> = { "&": "amp", "<": "lt", ">": "gt", '"': "quot" };

function render(part: Part): string {
  if (part === false || part === null) return "";
  if (typeof part === "object") return "html" in part ? part.html : part.map(render).join("");
  return String(part).replace(/[&<>"]/g, (character) => `&${ENTITIES[character]};`);
}

/** A template whose values are all escaped, so that users' text stays text. */
export function markup(literals: TemplateStringsArray, ...parts: Part[]): Markup {
  return {
    html: literals.map((literal, index) => literal + render(parts[index] ?? null)).join(""),
  };
}
