import type { ExpoConfig } from "expo/config";
import { type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

const {
  PUBLIC_URL = "http://localhost:4000",
  APP_ID = "com.example.wildlifeparkguide",
  GOOGLE_MAPS_ANDROID_KEY,
  GOOGLE_MAPS_IOS_KEY,
} = process.env;

const IMAGES = "./src/assets/images";
const GREEN = "#1D5138";
const CAMERA_REASON = "The camera takes booth photos, a photo of your parking spot, and scans friends' codes.";

const { protocol, hostname } = new URL(PUBLIC_URL);
/** Phones open a web address in the app only when it is served over HTTPS. */
const linkedHosts = protocol === "https:" ? [hostname] : [];

/** Android caps AsyncStorage at 6 MB, and a sync briefly holds the old content beside the new. */
const withRoomyStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = "AsyncStorage_db_size_in_MB";
    const others = gradle.modResults.filter((line) => line.type !== "property" || line.key !== key);
    return { ...gradle, modResults: [...others, { type: "property", key, value: "50" }] };
  });

const config: ExpoConfig = {
  name: "Wildlife Park Guide",
  slug: "wildlife-park-guide",
  scheme: "wildlifepark",
  version: "0.1.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: `${IMAGES}/icon.png`,
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkedHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: `${IMAGES}/adaptive-icon.png`, backgroundColor: GREEN },
    intentFilters: linkedHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: [{ scheme: "https", host }],
    })),
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: [
      "RECORD_AUDIO",
      "READ_CALENDAR",
      "WRITE_CALENDAR",
      "READ_MEDIA_AUDIO",
      "READ_MEDIA_IMAGES",
      "READ_MEDIA_VIDEO",
      "READ_MEDIA_VISUAL_USER_SELECTED",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_SETTINGS",
    ].map((name) => `android.permission.${name}`),
  },
  web: { favicon: `${IMAGES}/favicon.png`, output: "single", themeColor: GREEN },
  experiments: { reactCompiler: true },
  extra: {
    publicUrl: PUBLIC_URL,
    googleMaps: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
  },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: `${IMAGES}/splash-icon.png`,
        imageWidth: 160,
        backgroundColor: "#EEF2EC",
        dark: { backgroundColor: "#0C0E0C" },
      },
    ],
    ["expo-notifications", { icon: `${IMAGES}/notification-icon.png`, color: GREEN }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Your location shows where you are in the park and where you left the car.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    ["expo-camera", { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false }],
    [
      "expo-image-picker",
      {
        photosPermission: "Choose a picture for the photo booth or your parking spot.",
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    [
      "expo-media-library",
      { savePhotosPermission: "Booth photos are saved to your gallery.", granularPermissions: [] },
    ],
    ["expo-calendar", { calendarPermission: "Park events that you choose are added to your calendar." }],
    [
      "react-native-maps",
      { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY },
    ],
    ["@stripe/stripe-react-native", {}],
  ],
};

export default withRoomyStorage(config);
