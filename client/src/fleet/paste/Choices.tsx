import { View } from "react-native";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";

export interface ChoiceOption {
  title: string;
  detail?: string;
  chosen: boolean;
  onChoose: () => void;
}

/** A question with all of its answers in view, each with room for the words behind it. */
export function Choices({ prompt, options }: { prompt: string; options: ChoiceOption[] }) {
  return (
    <Section title={prompt}>
      <View role="radiogroup" aria-label={prompt}>
        {options.map(({ title, detail, chosen, onChoose }, place) => (
          <Row
            key={place}
            title={title}
            subtitle={detail}
            checked={chosen}
            onPress={onChoose}
            mark={
              <Icon
                name={chosen ? "radio-button-checked" : "radio-button-unchecked"}
                tone={chosen ? "accent" : "textSecondary"}
                size={24}
              />
            }
          />
        ))}
      </View>
    </Section>
  );
}
