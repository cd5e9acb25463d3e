// react-native-maps has no web build, so browsers always draw the park themselves.
export { DrawnMapView as GoogleMapView } from "../drawn/drawn-map-view";
