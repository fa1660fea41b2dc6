import { textLength } from "@maritime/domain/records/fields";
import { useState, type Ref } from "react";
import { StyleSheet, type TextInput, type TextInputProps } from "react-native";
import { plain } from "@/ui/format";
import { BareInput } from "./BareInput";
import { FieldFrame, type FieldProps } from "./FieldFrame";

type Passed =
  | "placeholder"
  | "multiline"
  | "inputMode"
  | "autoCapitalize"
  | "autoComplete"
  | "autoCorrect"
  | "autoFocus"
  | "secureTextEntry";

export interface TextRowProps extends FieldProps, Pick<TextInputProps, Passed> {
  ref?: Ref<TextInput>;
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  /** Shows a count near the limit and an error past it. Nothing pasted is ever cut off. */
  limit?: number;
}

const COUNT_SHOWN_FROM = 0.8;

export function TextRow(props: TextRowProps) {
  const {
    label,
    accessibleName,
    hint,
    warning,
    error,
    footer,
    disabled,
    limit,
    onChange,
    onBlur,
    ...input
  } = props;
  const [focused, setFocused] = useState(false);
  const length = limit ? textLength(input.value) : 0;
  const count =
    limit && length > limit * COUNT_SHOWN_FROM
      ? `${plain(length)} of ${plain(limit)} characters`
      : undefined;
  const over = limit && length > limit ? `Too long: ${count}.` : undefined;
  return (
    <FieldFrame
      stacked
      {...{ label, warning, footer, focused }}
      error={over ?? error}
      hint={over ? hint : (count ?? hint)}
    >
      <BareInput
        {...input}
        aria-label={accessibleName ?? label}
        invalid={Boolean(over ?? error)}
        readOnly={disabled}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={input.multiline && styles.multiline}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The margin keeps scrolled text from sliding under the label.
  multiline: {
    minHeight: 140,
    marginTop: 10,
    paddingTop: 0,
    paddingBottom: 12,
    verticalAlign: "top",
  },
});
