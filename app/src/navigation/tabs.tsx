import { type BottomTabNavigationOptions, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";
import { AnimalsScreen } from "@/components/animals/animals-screen";
import { HomeScreen } from "@/components/home/home-screen";
import { MoreScreen } from "@/components/more/more-screen";
import { ScheduleScreen } from "@/components/schedule/schedule-screen";
import { TabBar } from "@/components/shell/tab-bar";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/constants/fonts";
import { t } from "@/i18n/i18n";
import { gestureScreen } from "./on-demand/on-demand";
import { withContent } from "./screen-layouts";

// On by default on phones. Without it, a browser leaves inactive tabs within reach of the keyboard.
if (Platform.OS === "web") enableScreens();

function tab(title: string, idleIcon: IconName, activeIcon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, color, size }) => <Icon name={focused ? activeIcon : idleIcon} size={size} color={color} />,
  };
}

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Home: {
      screen: HomeScreen,
      linking: "",
      options: () => tab(t("home.title"), "home-outline", "home"),
    },
    Map: {
      screen: gestureScreen("MapScreen"),
      linking: "map",
      options: () => tab(t("map.title"), "map-outline", "map"),
      layout: withContent,
    },
    Schedule: {
      screen: ScheduleScreen,
      linking: "schedule",
      options: () => tab(t("schedule.title"), "calendar-clock-outline", "calendar-clock"),
      layout: withContent,
    },
    Animals: {
      screen: AnimalsScreen,
      linking: "animals",
      options: () => tab(t("animals.title"), "paw-outline", "paw"),
      layout: withContent,
    },
    More: {
      screen: MoreScreen,
      linking: "more",
      options: () => tab(t("more.title"), "view-grid-outline", "view-grid"),
    },
  },
});
