// The real sheet's worklets cannot run in Jest, so its motion is left to the browser journeys.
export { ScrollView as BottomSheetScrollView } from "react-native";

export default function BottomSheet({ children }) {
  return children;
}
