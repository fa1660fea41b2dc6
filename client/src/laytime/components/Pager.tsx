import { StyleSheet, View } from "react-native";
import { IconButton } from "@/ui/Button";
import { plain } from "@/ui/format";
import { Hairline } from "@/ui/Section";
import { Text } from "@/ui/Text";

/** A call can hold thousands of rows, and a form is not a list that can draw them lazily. */
const PAGE_SIZE = 25;

export function pageOf(index: number): number {
  return Math.floor(index / PAGE_SIZE);
}

/** The positions on a page, or on the last one if there are no longer that many. */
export function positionsOn(page: number, count: number): number[] {
  const first = Math.min(page, pageOf(Math.max(count - 1, 0))) * PAGE_SIZE;
  return Array.from({ length: Math.min(PAGE_SIZE, count - first) }, (_, index) => first + index);
}

interface Props {
  /** What is paged, in the plural. */
  noun: string;
  count: number;
  page: number;
  onChange: (page: number) => void;
}

export function Pager({ noun, count, onChange, ...props }: Props) {
  const last = pageOf(count - 1);
  if (last <= 0) return null;
  const page = Math.min(props.page, last);
  const turn = (
    icon: "first-page" | "chevron-left" | "chevron-right" | "last-page",
    name: string,
    to: number,
  ) => (
    <IconButton
      icon={icon}
      label={`${name} ${noun}`}
      disabled={to === page || to < 0 || to > last}
      onPress={() => onChange(to)}
    />
  );
  return (
    <View style={styles.pager}>
      <Hairline />
      {turn("first-page", "First", 0)}
      {turn("chevron-left", "Earlier", page - 1)}
      <Text variant="secondary" style={styles.range}>
        {plain(page * PAGE_SIZE + 1)}–{plain(Math.min((page + 1) * PAGE_SIZE, count))} of{" "}
        {plain(count)}
      </Text>
      {turn("chevron-right", "Later", page + 1)}
      {turn("last-page", "Last", last)}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: "row", alignItems: "center", paddingHorizontal: 4 },
  range: { flex: 1, textAlign: "center" },
});
