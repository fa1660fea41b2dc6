import { View } from "react-native";
import { Icon } from "@/ui/Icon";
import { Hairline, Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { themed } from "@/ui/theme";
import { Touch } from "@/ui/Touch";

export interface ChoiceOption {
  title: string;
  detail?: string;
  chosen: boolean;
  onChoose: () => void;
}

/** A question with all of its answers in view, each with room for the words behind it. */
export function Choices({ prompt, options }: { prompt: string; options: ChoiceOption[] }) {
  const styles = useStyles();
  return (
    <Section title={prompt}>
      <View role="radiogroup" aria-label={prompt}>
        {options.map(({ title, detail, chosen, onChoose }, place) => (
          <Touch
            key={place}
            role="radio"
            aria-checked={chosen}
            onPress={onChoose}
            style={styles.option}
          >
            <Hairline inset={52} />
            <Icon
              name={chosen ? "radio-button-checked" : "radio-button-unchecked"}
              tone={chosen ? "accent" : "textSecondary"}
              size={24}
            />
            <View style={styles.words}>
              <Text variant={chosen ? "rowTitle" : "field"}>{title}</Text>
              {detail ? <Text variant="secondary">{detail}</Text> : null}
            </View>
          </Touch>
        ))}
      </View>
    </Section>
  );
}

const useStyles = themed(() => ({
  option: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 16,
    paddingVertical: 10,
    gap: 12,
  },
  words: { flex: 1, gap: 2 },
}));
