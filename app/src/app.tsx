import "@/i18n/i18n";
import { QueryClientProvider } from "@tanstack/react-query";
import { Provider as AtomProvider } from "jotai";
import { useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { createQueryClient } from "@/api/query-client";
import { AppShell } from "@/components/shell/app-shell";
import { InputRoot } from "@/components/shell/input-root";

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
