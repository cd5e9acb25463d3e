// PLACEHOLDER(planner)
import type { StaticScreenProps } from "@react-navigation/native";

export function PlanDayScreen(_props: StaticScreenProps<{ date?: string } | undefined>) {
  return null;
}
