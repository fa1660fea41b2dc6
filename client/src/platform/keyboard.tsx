import type { ComponentType, PropsWithChildren, Ref, RefAttributes } from "react";
import type { ScrollView, ScrollViewProps } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

export const KeyboardRoot: ComponentType<PropsWithChildren> = ({ children }) => (
  <KeyboardProvider>{children}</KeyboardProvider>
);

/** Scrolls the field in use clear of the keyboard, with room for the error beneath it. */
export const KeyboardScroll: ComponentType<ScrollViewProps & RefAttributes<ScrollView>> = ({
  ref,
  ...props
}) => (
  <KeyboardAwareScrollView
    ref={ref as Ref<KeyboardAwareScrollViewRef>}
    bottomOffset={56}
    {...props}
  />
);

/** Shrinks by the keyboard's height, for a screen whose input is pinned to its foot. */
export const KeyboardShrink: ComponentType<PropsWithChildren> = ({ children }) => (
  <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
    {children}
  </KeyboardAvoidingView>
);
