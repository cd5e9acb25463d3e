import { useIsFocused } from "@react-navigation/native";
import { type ComponentType, type ReactElement, startTransition, useEffect, useState } from "react";
import { ContentGate } from "@/components/shell/content-gate";
import { OnlineGate } from "@/components/shell/online-gate";
import { HiddenWhileCovered } from "./covered-screens";

interface LayoutProps {
  children: ReactElement;
}

/** Long enough for the screen in front to have drawn its pictures. */
const HIDDEN_DELAY_MS = 600;

/**
 * The header answers a tap at once, and the screen follows in a render that another tap can interrupt. A screen that
 * mounts hidden, as an unopened tab does, is drawn a little later, so that opening it only has to show it.
 */
function AfterHeader({ children }: LayoutProps) {
  const isFocused = useIsFocused();
  const [isDrawn, setIsDrawn] = useState(false);

  useEffect(() => {
    const draw = () => startTransition(() => setIsDrawn(true));
    if (isFocused) return draw();
    const timer = setTimeout(draw, HIDDEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocused]);

  return isDrawn ? children : null;
}

function layoutWithin(...wrappers: ComponentType<LayoutProps>[]) {
  return ({ children }: LayoutProps) =>
    [HiddenWhileCovered, ...wrappers].reduceRight((inner, Wrapper) => <Wrapper>{inner}</Wrapper>, children);
}

/** For what a start shows, which has no tap to answer. */
export const atOnce = layoutWithin();

/** For a screen that needs nothing. */
export const afterHeader = layoutWithin(AfterHeader);

/** For a screen that shows park content. */
export const withContent = layoutWithin(ContentGate, AfterHeader);

/** For a screen that is no use without a connection. */
export const withConnection = layoutWithin(OnlineGate, AfterHeader);

export const withContentAndConnection = layoutWithin(OnlineGate, ContentGate, AfterHeader);
