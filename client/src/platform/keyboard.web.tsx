import { Fragment, type ComponentType, type PropsWithChildren } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

// A browser keeps the focused field clear of its keyboard by itself.
export const KeyboardRoot: ComponentType<PropsWithChildren> = Fragment;
export const KeyboardScroll: ComponentType<ScrollViewProps> = ScrollView;
export const KeyboardShrink: ComponentType<PropsWithChildren> = Fragment;
