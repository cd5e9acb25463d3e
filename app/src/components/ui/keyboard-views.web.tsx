// A browser makes room for its keyboard by itself, and the library would add Reanimated to the first script.
export {
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from "react-native";
