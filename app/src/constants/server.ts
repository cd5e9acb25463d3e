import Constants from "expo-constants";

/** Where the backend is, and what shared links start with. `PUBLIC_URL` sets it when the app is built. */
export const SERVER_URL = new URL(String(Constants.expoConfig?.extra?.publicUrl)).origin;
