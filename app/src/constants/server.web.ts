import Constants from "expo-constants";

/** The backend serves the web build itself; only Expo's dev server is somewhere else. */
export const SERVER_URL = __DEV__ ? String(Constants.expoConfig?.extra?.publicUrl) : window.location.origin;
