import { type Refusal, refusalFrom } from "@maritime/domain/records/refusal";
import type * as z from "zod";

interface Details {
  field?: string | null;
  /** More members of the answer's body, such as the current row of a conflict. */
  extra?: Record<string, unknown>;
  retryAfterSeconds?: number;
}

/** Throw it anywhere in a call: the answer is `{ code, message, field }` with this status. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }

  get body(): Refusal {
    const { field = null, extra } = this.details;
    return { ...extra, code: this.code, message: this.message, field };
  }
}

export function invalid(error: z.ZodError): Refused {
  const { code, message, field } = refusalFrom(error);
  return new Refused(422, code, message, { field });
}

/** For input that a route's own `schema` does not cover. Refuses with 422. */
export function validate<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw invalid(result.error);
  return result.data;
}
