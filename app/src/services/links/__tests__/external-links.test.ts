import { Platform } from "react-native";
import { walkingDirectionsUrl } from "../external-links";

test("a walk opens in the system's own maps app", () => {
  expect(walkingDirectionsUrl({ lat: 33.4744, lng: -116.8352 })).toBe(
    Platform.select({
      ios: "https://maps.apple.com/?daddr=33.4744,-116.8352&dirflg=w",
      android: "https://www.google.com/maps/dir/?api=1&destination=33.4744,-116.8352&travelmode=walking",
    }),
  );
});
