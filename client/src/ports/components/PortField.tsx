import type { FieldValues } from "react-hook-form";
import { type Binding, useField } from "@/forms/fields";
import { PortPicker, type PortPickerProps } from "./PortPicker";

type Props<Values extends FieldValues> = Binding<Values> &
  Omit<PortPickerProps, "value" | "onChange"> &
  Partial<Pick<PortPickerProps, "onChange">>;

/** The port picker bound to a form's field, which holds the id. `onChange` gets the whole port. */
export function PortField<Values extends FieldValues>({ control, name, ...picker }: Props<Values>) {
  const field = useField<Values, string | null>({ control, name, error: picker.error }, null);
  return (
    <PortPicker
      {...picker}
      value={field.value}
      error={field.error}
      onChange={(port) => {
        field.onChange(port?.id ?? null);
        picker.onChange?.(port);
      }}
    />
  );
}
