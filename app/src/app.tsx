import "@/i18n/i18n";
import { QueryClientProvider, useQuery } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { Provider as AtomProvider } from "jotai";
import { useState } from "react";
import type { PropsWithChildren } from "react";
import { PaperProvider, Portal } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { createQueryClient } from "@/api/query-client";
import { BackgroundWork } from "@/components/shell/background-work";
import { ConfirmDialog } from "@/components/shell/confirm-dialog";
import { CrashBoundary } from "@/components/shell/crash-boundary";
import { InputRoot } from "@/components/shell/input-root";
import { MessageSnackbar } from "@/components/shell/message-snackbar";
import { TapShield } from "@/components/shell/tap-shield";
import { UnderDialogs } from "@/components/ui/dialog";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/constants/fonts";
import { contentQuery } from "@/hooks/content/content-query";
import { ContentContext } from "@/hooks/content/use-content";
import { useChosenTheme } from "@/hooks/shell/use-chosen-theme";
import { useStartup } from "@/hooks/shell/use-startup";
import { AppNavigation } from "@/navigation/app-navigation";

export function App() {
  const [queryClient] = useState(createQueryClient);

  return (
    <SafeAreaProvider>
      <InputRoot>
        <AtomProvider>
          <QueryClientProvider client={queryClient}>
            <AppShell />
          </QueryClientProvider>
        </AtomProvider>
      </InputRoot>
    </SafeAreaProvider>
  );
}

const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};

function AppShell() {
  const started = useStartup();
  const theme = useChosenTheme();
  if (!started) return null;

  return (
    <ContentProvider>
      <PaperProvider theme={theme.paper} settings={PAPER_SETTINGS}>
        <StatusBar style={theme.paper.dark ? "light" : "dark"} />
        <CrashBoundary>
          <Portal.Host>
            <UnderDialogs>
              <AppNavigation theme={theme.navigation} />
            </UnderDialogs>
          </Portal.Host>
          <BackgroundWork />
        </CrashBoundary>
        <ConfirmDialog />
        <MessageSnackbar />
      </PaperProvider>
      <TapShield />
    </ContentProvider>
  );
}

/** Only this component subscribes to the content query, so that mounting a row never starts a request. */
function ContentProvider({ children }: PropsWithChildren) {
  const { data } = useQuery({ ...contentQuery, select: (snapshot) => snapshot.content });
  return <ContentContext value={data}>{children}</ContentContext>;
}
