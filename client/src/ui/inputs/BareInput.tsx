import { use, type Ref } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";
import { themed, useTheme } from "@/ui/theme";
import { SubmitContext } from "./FieldFrame";

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
}

/** The typing area inside a field. Its frame shows the focus, by colouring the label. */
export function BareInput({ style, invalid, ...rest }: Props) {
  const submit = use(SubmitContext);
  // On a phone the return key is how people put the keyboard away, long before they mean to post.
  const enterSubmits = Platform.OS === "web" && !rest.multiline;
  return (
    <TextInput
      placeholderTextColor={useTheme().textSecondary}
      onSubmitEditing={enterSubmits ? submit : undefined}
      aria-invalid={invalid}
      {...rest}
      style={[useStyles().input, style]}
    />
  );
}

const useStyles = themed((theme) => ({
  input: {
    minHeight: 44,
    minWidth: 0,
    paddingHorizontal: 0,
    fontSize: 16,
    fontVariant: ["tabular-nums"],
    color: theme.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
}));
