import type { DecodedShare } from "@park/domain/sharing/share-codec";
import { findAppPath, readSharePath } from "@park/domain/sharing/share-link";
import { createStaticNavigation, type Theme } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useSetAtom } from "jotai";
import { useEffect, useState } from "react";
import { receiveShareAtom } from "@/atoms/sharing-atoms";
import { APP_NAME } from "@/constants/app";
import { contentQuery } from "@/hooks/content/content-query";
import { useContent } from "@/hooks/content/use-content";
import { watchIncomingLinks } from "@/services/links/incoming-links";
import { watchTaps } from "@/services/reminders/notifications";
import { LINK_PREFIXES } from "@/utils/public-link";
import { navigationRef, openPlanAt } from "./navigation-ref";
import { usePrefetchScreens } from "./on-demand/on-demand";
import { RootStack } from "./root-stack";

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation({ theme }: { theme: Theme }) {
  const queryClient = useQueryClient();
  const receiveShare = useSetAtom(receiveShareAtom);
  const [linking] = useState(() => createLinking(receiveShare));
  const parkName = useContent()?.parkInfo.name ?? APP_NAME;
  usePrefetchScreens();
  useEffect(() => watchTaps(openPlanAt), []);

  return (
    <Navigation
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: (options) => [options?.title, parkName].filter(Boolean).join(" · ") }}
      // Opening a screen refreshes the content, if it has gone stale.
      onStateChange={() => void queryClient.prefetchQuery(contentQuery)}
    />
  );
}

/** Call once per launch. A friend's share goes to `receive`, and the navigator sees only the address without it. */
function createLinking(receive: (received: DecodedShare) => void) {
  return {
    prefixes: LINK_PREFIXES,
    // Going back from a screen that a link opened leads to Home.
    config: { initialRouteName: "Tabs" },
    ...watchIncomingLinks((url) => {
      const received = readSharePath(findAppPath(url, LINK_PREFIXES) ?? "");
      if (received) receive(received);
    }),
  };
}
