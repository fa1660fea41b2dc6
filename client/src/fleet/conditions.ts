import { CONDITION_LABELS, CONDITIONS } from "@maritime/domain/bunkers/fuel";

export const CONDITION_OPTIONS = CONDITIONS.map((value) => ({
  value,
  label: CONDITION_LABELS[value],
}));
