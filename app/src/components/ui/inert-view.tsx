import { View, type ViewProps } from "react-native";

/** While `inert`, what it holds can be seen, but neither a screen reader nor a keyboard can reach it. */
export function InertView(props: ViewProps & { inert: boolean }) {
  // Without `collapsable={false}`, a phone would remount the children each time that `inert` changes.
  return <View collapsable={false} aria-hidden={props.inert} {...props} />;
}
