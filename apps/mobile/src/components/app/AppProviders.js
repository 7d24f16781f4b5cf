import { TamaguiProvider } from '@tamagui/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueryClient } from '../../config/queryClient';
import { tamaguiConfig } from '../../config/tamagui';
import { colors } from '../../config/theme';
import { ConfirmProvider } from '../../contexts/ConfirmContext';
import { DependenciesContext } from '../../contexts/DependenciesContext';
import { DoubleTapProvider } from '../../contexts/DoubleTapContext';
import { PremiumProvider } from '../../contexts/PremiumContext';
import { ToastProvider } from '../../contexts/ToastContext';
import { AppErrorBoundary } from './AppErrorBoundary';

const ROOT_STYLE = { flex: 1, backgroundColor: colors.canvas };

export function AppProviders({ dependencies, children }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={ROOT_STYLE}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <TamaguiProvider config={tamaguiConfig} defaultTheme="dark">
          <AppErrorBoundary>
            <DependenciesContext value={dependencies}>
              <QueryClientProvider client={queryClient}>
                <ToastProvider>
                  <ConfirmProvider>
                    <PremiumProvider>
                      <DoubleTapProvider>{children}</DoubleTapProvider>
                    </PremiumProvider>
                  </ConfirmProvider>
                </ToastProvider>
              </QueryClientProvider>
            </DependenciesContext>
          </AppErrorBoundary>
        </TamaguiProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
