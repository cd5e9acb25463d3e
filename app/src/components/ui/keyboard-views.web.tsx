// A browser makes room for its keyboard by itself, and the library would bring Reanimated into every start.
export {
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from "react-native";
