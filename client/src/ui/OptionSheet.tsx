import type { Option } from "@/platform/controls";
import { Icon } from "./Icon";
import { ItemList } from "./ItemList";
import { Row } from "./Row";
import { Sheet } from "./Sheet";

interface Props<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet that picks one option and closes, as a filter chip or a sort button opens. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ItemList
        data={options}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => (
          <Row
            title={item.label}
            mark={item.value === value && <Icon name="check" tone="accent" />}
            onPress={() => {
              onClose();
              onChange(item.value);
            }}
          />
        )}
      />
    </Sheet>
  );
}
