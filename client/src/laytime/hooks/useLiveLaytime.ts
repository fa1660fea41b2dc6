import type { Laytime } from "@maritime/domain/laytime/laytime";
import { followTyping, type LiveLaytime } from "@maritime/domain/laytime/live";
import type { Fault } from "@maritime/domain/laytime/timeline";
import { useMemo, useState } from "react";
import { useFormContext, useWatch, type Control, type UseFormReturn } from "react-hook-form";
import type { FormValues } from "@/forms/useEditor";

export type LaytimeValues = FormValues<Laytime>;

export function useLaytimeForm(): UseFormReturn<LaytimeValues> {
  return useFormContext<LaytimeValues>();
}

/** The calculation as it now stands in the form. */
export function useLiveLaytime(control: Control<LaytimeValues>): LiveLaytime {
  const typed = useWatch({ control }) as LaytimeValues;
  const [read] = useState(followTyping);
  return useMemo(() => read(typed), [read, typed]);
}

/** The first fault at a field, or anywhere inside a call or an event. */
export function faultAt(faults: readonly Fault[], ...path: Fault["path"]): Fault | undefined {
  return faults.find((fault) => path.every((step, depth) => fault.path[depth] === step));
}
