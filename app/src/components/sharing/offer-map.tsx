import type { LatLng } from "@park/domain/geo/lat-lng";
import type { MapPin } from "@/hooks/map/use-map-scene";
import { MapPreview } from "../map/map-preview";

export function OfferMap({ position: { lat, lng }, kind, name }: { position: LatLng } & Pick<MapPin, "kind" | "name">) {
  const pin: MapPin = { lat, lng, id: kind, kind, name, emphasis: "selected" };
  return <MapPreview pins={[pin]} focus={pin} label={name} />;
}
