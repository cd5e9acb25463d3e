import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent, useRef } from "react";
import { announce } from "@/services/screen/screen-reader";

/**
 * Has a phone's screen reader say the text when it appears and when it changes, unless its screen is out of sight.
 * Give the view that shows it the role `alert` or `status`, which does the same in a browser.
 */
export function useAnnouncement(text: string | undefined, { changesOnly = false } = {}): void {
  const navigation = use(NavigationContext);
  const known = useRef(changesOnly ? text : undefined);
  const say = useEffectEvent((words: string) => navigation?.isFocused() !== false && announce(words));

  useEffect(() => {
    if (text && text !== known.current) say(text);
    known.current = text;
  }, [text]);
}
