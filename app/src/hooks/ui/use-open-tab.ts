import { useNavigation } from "@react-navigation/native";

type TabTarget = NonNullable<ReactNavigation.RootParamList["Tabs"]>;

/** Returns to the tabs from any depth. A plain `navigate` would stack a second set of tabs on top. */
export function useOpenTab(): (target: TabTarget) => void {
  const navigation = useNavigation();
  return (target) => navigation.navigate("Tabs", target, { pop: true });
}
