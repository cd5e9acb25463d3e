import type { PropsWithChildren } from "react";
import { ContentGate } from "@/components/shell/content-gate";
import { OnlineGate } from "@/components/shell/online-gate";

/** For a screen that shows park content. */
export const withContent = ({ children }: PropsWithChildren) => <ContentGate>{children}</ContentGate>;

/** For a screen that is no use without a connection. */
export const withConnection = ({ children }: PropsWithChildren) => <OnlineGate>{children}</OnlineGate>;

export const withContentAndConnection = (screen: PropsWithChildren) =>
  withConnection({ children: withContent(screen) });
