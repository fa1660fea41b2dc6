import { memo, useCallback, useRef } from "react";
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
} from "react-hook-form";
import { afterPress } from "@/platform/afterPress";
import {
  SegmentedRow,
  SelectRow,
  SwitchRow,
  type ChoiceRowProps,
  type SwitchRowProps,
} from "@/ui/inputs/choiceRows";
import {
  DateRow,
  DateTimeRow,
  type DateRowProps,
  type DateTimeRowProps,
} from "@/ui/inputs/dateRows";
import { NumberRow, type NumberRowProps, type TypedNumber } from "@/ui/inputs/NumberRow";
import { TextRow, type TextRowProps } from "@/ui/inputs/TextRow";

/** Pass `control` to have `name` checked against the record; without it the enclosing form is used. */
export interface Binding<Values extends FieldValues> {
  control?: Control<Values>;
  name: FieldPath<Values>;
}

type Bound<Values extends FieldValues, Props, Value> = Binding<Values> &
  Omit<Props, "value" | "onChange" | "onBlur" | "ref"> & { onChange?: (value: Value) => void };

export interface BoundValue<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
  onBlur: () => void;
  ref: RefCallBack;
}

/** One field of a form, in the shape that the rows of `@/ui/inputs` take. */
export function useField<Values extends FieldValues, Value>(
  props: Binding<Values> & { error?: string; onChange?: (value: Value) => void },
  blank: Value,
): BoundValue<Value> {
  const { field, fieldState } = useController({ control: props.control, name: props.name });
  const { onChange, onBlur } = field;
  const latest = useRef(props);
  latest.current = props;
  return {
    value: (field.value as Value | undefined) ?? blank,
    error: fieldState.error?.message ?? props.error,
    onChange: useCallback(
      (value) => {
        onChange(value);
        latest.current.onChange?.(value);
      },
      [onChange],
    ),
    onBlur: useCallback(() => afterPress(onBlur), [onBlur]),
    ref: field.ref,
  };
}

export function TextField<Values extends FieldValues>(
  props: Bound<Values, TextRowProps, string | null> & { blankAsNull?: boolean },
) {
  const { control, name, blankAsNull, ...row } = props;
  const field = useField<Values, string | null>(props, "");
  return (
    <TextRow
      {...row}
      {...field}
      value={field.value ?? ""}
      onChange={(text) => field.onChange(blankAsNull && text === "" ? null : text)}
    />
  );
}

// A form tells every field of each step of a save; only the rows that changed are drawn again.
const SteadyNumberRow = memo(NumberRow);

export function NumberField<Values extends FieldValues>(
  props: Bound<Values, NumberRowProps, TypedNumber>,
) {
  return <SteadyNumberRow {...props} {...useField<Values, TypedNumber>(props, null)} />;
}

export function SelectField<Values extends FieldValues, Value extends string>(
  props: Bound<Values, ChoiceRowProps<Value>, Value>,
) {
  return <SelectRow {...props} {...useField(props, "" as Value)} />;
}

export function SegmentedField<Values extends FieldValues, Value extends string>(
  props: Bound<Values, ChoiceRowProps<Value>, Value>,
) {
  return <SegmentedRow {...props} {...useField(props, "" as Value)} />;
}

export function SwitchField<Values extends FieldValues>(
  props: Bound<Values, SwitchRowProps, boolean>,
) {
  return <SwitchRow {...props} {...useField<Values, boolean>(props, false)} />;
}

export function DateField<Values extends FieldValues>(
  props: Bound<Values, DateRowProps, string | null>,
) {
  return <DateRow {...props} {...useField<Values, string | null>(props, null)} />;
}

export function DateTimeField<Values extends FieldValues>(
  props: Bound<Values, DateTimeRowProps, string | null>,
) {
  return <DateTimeRow {...props} {...useField<Values, string | null>(props, null)} />;
}
