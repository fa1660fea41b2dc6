import type { ClockPickerProps, DayPickerProps } from "./controls";
import { webControlStyle } from "./webControlStyle";

export function DayPicker({ label, value, disabled, colours, onChange, onBlur }: DayPickerProps) {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      max="9999-12-31"
      disabled={disabled}
      onChange={(event) => onChange(event.target.value)}
      onBlur={onBlur}
      style={webControlStyle(colours, !value)}
    />
  );
}

/** At a keyboard the time is typed, so there is no clock to open. */
export function ClockPicker(_props: ClockPickerProps) {
  return null;
}
