// PLACEHOLDER(share)
import type { LatLng } from "@park/domain/geo/lat-lng";

/** A StripAction. */
export function MeetHereAction(_props: { position: LatLng; mapPointId?: string }) {
  return null;
}
