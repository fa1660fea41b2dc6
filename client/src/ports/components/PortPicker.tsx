import type { Port } from "@maritime/domain/ports/port";
import { useState } from "react";
import { usePort } from "@/ports/hooks/usePorts";
import { PickerRow } from "@/ui/inputs/choiceRows";
import type { FieldProps } from "@/ui/inputs/FieldFrame";
import { PortSheet, type PortSheetProps } from "./PortSheet";

export interface PortPickerProps extends FieldProps, Pick<PortSheetProps, "extra"> {
  /** The port's id. */
  value: string | null;
  onChange: (port: Port | null) => void;
  /** Adds a button that clears the choice. */
  optional?: boolean;
  /** Shown when no listed port is chosen, such as a typed name or position. */
  otherValue?: string | null;
  placeholder?: string;
}

/** The form row that chooses a port. It works offline. */
export function PortPicker(props: PortPickerProps) {
  const {
    value,
    onChange,
    optional,
    otherValue,
    extra,
    placeholder = "Choose a port",
    ...field
  } = props;
  const [open, setOpen] = useState(false);
  const port = usePort(value);
  return (
    <>
      <PickerRow
        {...field}
        placeholder={placeholder}
        value={port ? `${port.name}, ${port.countryCode}` : otherValue || value || null}
        onPress={() => setOpen(true)}
        onClear={optional ? () => onChange(null) : undefined}
      />
      {open && (
        <PortSheet
          title={field.accessibleName ?? field.label}
          chosenId={port?.id}
          extra={extra}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
