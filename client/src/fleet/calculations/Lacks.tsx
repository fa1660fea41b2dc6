import type { Fault } from "@maritime/domain/records/asTyped";
import { fieldInWords, fieldsInWords, type Labels } from "@/fleet/describe";
import { Notice } from "@/ui/Notice";

interface Props {
  /** The fields behind the dashes. */
  lacks: readonly string[];
  faults: readonly Fault[];
  labels: Labels;
}

/** Says why a result shows dashes: a figure that is wrong, or else those that are blank. */
export function Lacks({ lacks, faults, labels }: Props) {
  const fault = faults.find(({ field }) => lacks.includes(field));
  if (fault) {
    return (
      <Notice status="warning">
        Check {fieldInWords(fault.field, labels)}. {fault.message}
      </Notice>
    );
  }
  return lacks.length > 0 && <Notice>Still needs {fieldsInWords(lacks, labels)}.</Notice>;
}
