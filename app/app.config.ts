import type { ExpoConfig } from "expo/config";
import { type ConfigPlugin, withEntitlementsPlist, withGradleProperties } from "expo/config-plugins";
import { settings } from "./build-settings";

const { name, id, server, googleMapsKeys } = settings;

const IMAGES = "./src/assets/images";
const GREEN = "#1D5138";
const CAMERA_REASON = "The camera takes booth photos, a photo of your parking spot, and scans friends' codes.";

/** Phones open a web address in the app only when it is served over HTTPS. */
const linkedHosts = server.protocol === "https:" ? [server.hostname] : [];

/** Android caps AsyncStorage at 6 MB, and a sync briefly holds the old content beside the new. */
const withRoomyStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = "AsyncStorage_db_size_in_MB";
    const others = gradle.modResults.filter((line) => line.type !== "property" || line.key !== key);
    return { ...gradle, modResults: [...others, { type: "property", key, value: "50" }] };
  });

/** Reminders are set on the phone itself, so the push entitlement that expo-notifications adds is not needed. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (plist) => {
    delete plist.modResults["aps-environment"];
    return plist;
  });

const config: ExpoConfig = {
  name,
  slug: "wildlife-park-guide",
  scheme: "wildlifepark",
  version: "0.2.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: `${IMAGES}/icon.png`,
  ios: {
    bundleIdentifier: id,
    associatedDomains: linkedHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: id,
    adaptiveIcon: { foregroundImage: `${IMAGES}/adaptive-icon.png`, backgroundColor: GREEN },
    intentFilters: linkedHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: [{ scheme: "https", host }],
    })),
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: [
      "ACCESS_WIFI_STATE",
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
    publicUrl: server.origin,
    googleMaps: { android: Boolean(googleMapsKeys.android), ios: Boolean(googleMapsKeys.ios) },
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
        motionUsagePermission: false,
      },
    ],
    ["expo-camera", { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false }],
    [
      "expo-image-picker",
      {
        photosPermission: "Choose a picture for the photo booth or your parking spot, or one of a friend's code.",
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    [
      "expo-media-library",
      {
        savePhotosPermission: "Booth photos, tickets and cards of your day are saved to your gallery.",
        granularPermissions: [],
      },
    ],
    [
      "expo-calendar",
      {
        // Asked for only before iOS 17. Since then, the system's own form needs no permission of either kind.
        calendarPermission: "Park events and visits that you choose are added to your calendar.",
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: false,
        remindersPermission: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsKeys.android, iosGoogleMapsApiKey: googleMapsKeys.ios }],
    ["@stripe/stripe-react-native", {}],
  ],
};

export default withoutPush(withRoomyStorage(config));
