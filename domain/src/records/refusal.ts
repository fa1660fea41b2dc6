import type * as z from "zod";

/** The one shape of every error that the server answers with. */
export interface Refusal {
  code: string;
  message: string;
  /** The dotted path of the field at fault, if one is. */
  field: string | null;
}

/** The first fault that a schema found. */
export function refusalFrom(error: z.ZodError): Refusal {
  const issue = error.issues[0];
  const code: unknown = issue?.code === "custom" ? issue.params?.code : undefined;
  return {
    code: typeof code === "string" ? code : "INVALID",
    message: issue?.message ?? "This is not valid.",
    field: issue?.path.join(".") || null,
  };
}
