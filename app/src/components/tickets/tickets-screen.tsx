// PLACEHOLDER(lead)
import type { StaticScreenProps } from "@react-navigation/native";

export function TicketsScreen(_props: StaticScreenProps<{ eventId?: string } | undefined>) {
  return null;
}
