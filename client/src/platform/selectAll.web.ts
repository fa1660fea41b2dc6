import type { TextInput } from "react-native";

export function selectAll(input: TextInput, length: number): void {
  (input as unknown as HTMLInputElement).setSelectionRange(0, length);
}
