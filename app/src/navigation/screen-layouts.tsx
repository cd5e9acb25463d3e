import type { PropsWithChildren } from "react";
import { ContentGate } from "@/components/shell/content-gate";
import { OnlineGate } from "@/components/shell/online-gate";
import { UnconfirmedPayment } from "@/components/tickets/unconfirmed-payment";

/** For a screen that shows park content. */
export const withContent = ({ children }: PropsWithChildren) => <ContentGate>{children}</ContentGate>;

/** For a screen that is no use without a connection. */
export const withConnection = ({ children }: PropsWithChildren) => <OnlineGate>{children}</OnlineGate>;

export const withContentAndConnection = ({ children }: PropsWithChildren) => (
  <OnlineGate>
    <ContentGate>{children}</ContentGate>
  </OnlineGate>
);

/** For buying. An unconfirmed payment shows even with no content or connection. */
export const forBuying = ({ children }: PropsWithChildren) => (
  <>
    <UnconfirmedPayment />
    {withContentAndConnection({ children })}
  </>
);
