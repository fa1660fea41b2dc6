import { Fragment, type ComponentType, type PropsWithChildren, type RefAttributes } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

// A browser keeps the focused field clear of its keyboard by itself.
export const KeyboardRoot: ComponentType<PropsWithChildren> = Fragment;
export const KeyboardScroll: ComponentType<ScrollViewProps & RefAttributes<ScrollView>> =
  ScrollView;
export const KeyboardShrink: ComponentType<PropsWithChildren> = Fragment;
