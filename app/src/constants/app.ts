import Constants from "expo-constants";

/** The name under the icon, which also stands in for the park's until the first sync. */
export const APP_NAME = String(Constants.expoConfig?.name);
