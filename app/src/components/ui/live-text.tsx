import { Text, type TextProps } from "react-native-paper";
import { useAnnouncement } from "@/hooks/ui/use-announcement";

interface Props extends Omit<TextProps<never>, "children"> {
  children: string;
  /** Spoken in place of text that means little alone: "2 Adult" for "2". */
  spoken?: string;
}

/** Text that a screen reader says whenever it changes: a total, a count, a status. */
export function LiveText({ spoken, ...text }: Props) {
  useAnnouncement(spoken ?? text.children, { changesOnly: true });
  return <Text role="status" {...text} />;
}
