import { Fragment, type ComponentType, type PropsWithChildren, type RefAttributes } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet, type ViewStyle } from "react-native";

// A browser keeps the focused field clear of its keyboard by itself.
export const KeyboardRoot: ComponentType<PropsWithChildren> = Fragment;
export const KeyboardShrink: ComponentType<PropsWithChildren> = Fragment;

export const KeyboardScroll: ComponentType<ScrollViewProps & RefAttributes<ScrollView>> = (
  props,
) => (
  <ScrollView
    {...props}
    style={[props.style, styles.scroller]}
    contentContainerStyle={[props.contentContainerStyle, styles.content]}
  />
);

const styles = StyleSheet.create({
  // As a flex box it would measure the whole form again on every key, which triples the layout time.
  scroller: { display: "block" as ViewStyle["display"] },
  content: { minHeight: "100%", marginHorizontal: "auto" },
});
