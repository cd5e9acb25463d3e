// Jest uses this in place of the native map. It keeps every prop, for tests to read and fire.
import { createElement, useImperativeHandle } from "react";
import { View } from "react-native";

export const PROVIDER_GOOGLE = "google";
export { View as Circle, View as Marker, View as Polygon, View as Polyline };

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion: (region) => MapView.moves.push(region) }));
  return createElement(View, props);
}
MapView.moves = [];
