import { createNativeStackNavigator, type NativeStackHeaderProps } from "@react-navigation/native-stack";
import { GoneView } from "@/components/ui/gone-view";
import { AppHeader } from "@/components/shell/app-header";
import { coveringOptions, HiddenWhileCovered } from "./covered-screens";
import { afterHeader, atOnce } from "./screen-layouts";
import { boothScreens } from "./screens/booth-screens";
import { dayScreens } from "./screens/day-screens";
import { guideScreens } from "./screens/guide-screens";
import { sharingScreens } from "./screens/sharing-screens";
import { ticketScreens } from "./screens/ticket-screens";
import { Tabs } from "./tabs";

function renderHeader({ navigation, options, route }: NativeStackHeaderProps) {
  return (
    <HiddenWhileCovered>
      <AppHeader
        title={options.title}
        onBack={route.name === "Tabs" ? undefined : navigation.goBack}
        actions={options.headerRight?.({ canGoBack: true })}
      />
    </HiddenWhileCovered>
  );
}

export const RootStack = createNativeStackNavigator({
  screenLayout: afterHeader,
  screenOptions: ({ theme }) => ({ ...coveringOptions(theme), header: renderHeader }),
  screens: {
    Tabs: { screen: Tabs, layout: atOnce },
    ...ticketScreens,
    ...dayScreens,
    ...guideScreens,
    ...boothScreens,
    ...sharingScreens,
    NotFound: { screen: GoneView, linking: "*" },
  },
});

type RootStackType = typeof RootStack;

declare module "@react-navigation/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merging is how the library learns our routes
  interface RootNavigator extends RootStackType {}
}
