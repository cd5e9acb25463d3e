import { StatusBar } from "expo-status-bar";
import { PaperProvider, Portal } from "react-native-paper";
import { useStartup } from "@/hooks/shell/use-startup";
import { useChosenTheme } from "@/hooks/shell/use-chosen-theme";
import { AppNavigation } from "@/navigation/app-navigation";
import { Icon, type IconName } from "../icon";
import { BackgroundWork } from "./background-work";
import { ConfirmDialog } from "./confirm-dialog";
import { ContentProvider } from "./content-provider";
import { CrashBoundary } from "./crash-boundary";
import { MessageSnackbar } from "./message-snackbar";
import { UnderDialogs } from "./under-dialogs";

const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};

export function AppShell() {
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
    </ContentProvider>
  );
}
