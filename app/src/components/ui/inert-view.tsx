import { View, type ViewProps } from "react-native";

/** While `inert`, what it holds can be seen, but neither a screen reader nor a keyboard can reach it. */
export function InertView(props: ViewProps & { inert: boolean }) {
  // A phone flattens a view that only lays out, and would remount its children each time it stopped doing so.
  return <View collapsable={false} aria-hidden={props.inert} {...props} />;
}
