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

// Only the first fault is reported, and listing every fault of a 1 MB array would take seconds.
const TO_FIRST_FAULT: z.core.ParseContextInternal<z.core.$ZodIssue> = { abortEarly: true };

/** Gives the clean value, or refuses with 422. A route's own `schema` goes through this too. */
export function validate<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, TO_FIRST_FAULT);
  if (result.success) return result.data;
  const { code, message, field } = refusalFrom(result.error);
  throw new Refused(422, code, message, { field });
}
