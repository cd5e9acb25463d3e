import { createStaticNavigation, type Theme } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useSetAtom } from "jotai";
import { useEffect, useState } from "react";
import { receiveShareAtom } from "@/atoms/sharing-atoms";
import { APP_NAME } from "@/constants/app";
import { contentQuery } from "@/hooks/content/content-query";
import { useContent } from "@/hooks/content/use-content";
import { watchTaps } from "@/services/reminders/notifications";
import { createLinking } from "./linking";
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
