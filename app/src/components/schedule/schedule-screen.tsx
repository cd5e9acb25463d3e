// PLACEHOLDER(lead)
import type { StaticScreenProps } from "@react-navigation/native";

export function ScheduleScreen(
  _props: StaticScreenProps<{ date?: string; view?: "all" | "plan"; item?: string } | undefined>,
) {
  return null;
}
