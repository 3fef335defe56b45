import { QueryClientProvider } from "@tanstack/react-query";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import LocalDayProvider from "../shared/providers/LocalDayProvider";
import ServicesProvider from "../shared/providers/ServicesProvider";
import AppearanceProvider from "./components/AppearanceProvider";
import AppShell from "./components/AppShell";
import CrashReporterSync from "./components/CrashReporterSync";
import ErrorBoundary from "./components/ErrorBoundary";
import { createQueryClient } from "./createQueryClient";
import { useRefetchOnForeground } from "./hooks/useRefetchOnForeground";

/** @prop {object} services The result of `createDeviceServices`, or an object of the same shape. */
export default function App({ services }) {
  const [queryClient] = useState(() => createQueryClient(services.crashReporter));
  useRefetchOnForeground();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <QueryClientProvider client={queryClient}>
            <CrashReporterSync />
            <AppearanceProvider>
              <ErrorBoundary onError={services.crashReporter.report}>
                <LocalDayProvider>
                  <AppShell />
                </LocalDayProvider>
              </ErrorBoundary>
            </AppearanceProvider>
          </QueryClientProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
