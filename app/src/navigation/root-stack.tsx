import { createNativeStackNavigator, type NativeStackHeaderProps } from "@react-navigation/native-stack";
import { GoneView } from "@/components/ui/gone-view";
import { AppHeader } from "@/components/shell/app-header";
import { PaymentNews } from "@/components/tickets/payment-news";
import { guideScreens } from "./screens/guide-screens";
import { ticketScreens } from "./screens/ticket-screens";
import { visitScreens } from "./screens/visit-screens";
import { Tabs } from "./tabs";

function renderHeader({ navigation, options, route }: NativeStackHeaderProps) {
  return (
    <AppHeader
      title={options.title}
      onBack={route.name === "Tabs" ? undefined : navigation.goBack}
      actions={options.headerRight?.({ canGoBack: true })}
    />
  );
}

export const RootStack = createNativeStackNavigator({
  layout: ({ state, children }) => (
    <>
      {children}
      <PaymentNews atCheckout={state.routes[state.index]?.name === "Checkout"} />
    </>
  ),
  screenOptions: { header: renderHeader },
  screens: {
    Tabs: { screen: Tabs },
    ...ticketScreens,
    ...guideScreens,
    ...visitScreens,
    NotFound: { screen: GoneView, linking: "*" },
  },
});

type RootStackType = typeof RootStack;

declare module "@react-navigation/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merging is how the library learns our routes
  interface RootNavigator extends RootStackType {}
}
