import { useEffect, useRef } from "react";
import type { ClockPickerProps, DayPickerProps } from "./controls";
import { webControlStyle } from "./webControlStyle";

/**
 * A browser reports a half-typed date as a blank. It is passed on as a date that every schema
 * refuses, so that it is never saved as a blank, nor dropped from a list in the middle of an edit.
 */
const HALF_TYPED = "0000-01-01";

export function DayPicker({ label, value, disabled, colours, onChange, onBlur }: DayPickerProps) {
  const input = useRef<HTMLInputElement>(null);
  function report({ value: day, validity }: HTMLInputElement): void {
    const typed = validity.badInput ? HALF_TYPED : day;
    if (typed !== value) onChange(typed);
  }
  // React sees no change from a half-typed date to a blank, and would leave its digits showing.
  useEffect(() => {
    if (value === "" && input.current) input.current.value = "";
  }, [value]);

  return (
    <input
      ref={input}
      type="date"
      aria-label={label}
      value={value === HALF_TYPED ? "" : value}
      max="9999-12-31"
      disabled={disabled}
      onChange={({ target }) => report(target)}
      onKeyUp={({ currentTarget }) => report(currentTarget)}
      onBlur={onBlur}
      style={webControlStyle(colours, !value)}
    />
  );
}

/** At a keyboard the time is typed, so there is no clock to open. */
export function ClockPicker(_props: ClockPickerProps) {
  return null;
}
