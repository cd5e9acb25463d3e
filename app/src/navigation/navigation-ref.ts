import { createNavigationContainerRef } from "@react-navigation/native";

/** For what happens outside any screen, such as a tapped reminder. */
export const navigationRef = createNavigationContainerRef();
