import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import { explainFailure, refusalIn } from "@/session/refusals";

/** Makes a form's call. A failure is thrown in words, and marked at the field that it names. */
export async function submitTo<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  call: () => Promise<unknown>,
): Promise<void> {
  try {
    await call();
  } catch (error) {
    const refusal = refusalIn(error);
    if (refusal?.field) form.setError(refusal.field as Path<Values>, { message: refusal.message });
    throw new Error(explainFailure(error), { cause: error });
  }
}
