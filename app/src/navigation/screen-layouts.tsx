import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, startTransition, useEffect, useState } from "react";
import { ContentGate } from "@/components/content-gate";
import { OnlineGate } from "@/components/online-gate";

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

/** For a screen that needs nothing. */
export function afterHeader({ children }: LayoutProps) {
  return <AfterHeader>{children}</AfterHeader>;
}

/** For what a start shows, which has no tap to answer. */
export function atOnce({ children }: LayoutProps) {
  return children;
}

/** For a screen that shows park content. */
export function withContent(props: LayoutProps) {
  return <ContentGate>{afterHeader(props)}</ContentGate>;
}

/** For a screen that is no use without a connection. */
export function withConnection(props: LayoutProps) {
  return <OnlineGate>{afterHeader(props)}</OnlineGate>;
}

export function withContentAndConnection(props: LayoutProps) {
  return <OnlineGate>{withContent(props)}</OnlineGate>;
}
