import type { ReactElement } from "react";
import { ContentGate } from "@/components/content-gate";
import { OnlineGate } from "@/components/online-gate";

interface LayoutProps {
  children: ReactElement;
}

/** For a screen that shows park content. */
export function withContent({ children }: LayoutProps) {
  return <ContentGate>{children}</ContentGate>;
}

/** For a screen that is no use without a connection. */
export function withConnection({ children }: LayoutProps) {
  return <OnlineGate>{children}</OnlineGate>;
}
