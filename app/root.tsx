import '@/global.css';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayHost } from '@/components/ui/overlay';
import { ToastHost } from '@/components/ui/toast';
import { AccountRoot } from '@/features/account/components/account-root';
import { CutoutModelHost } from '@/services/cutout-model';
import { EngineHost } from '@/services/engine';
import { Navigator } from './navigator';
import { ThemeRoot } from './theme-root';

export function Root(): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <ThemeRoot>
          <OverlayHost>
            <AccountRoot>
              <Navigator />
            </AccountRoot>
          </OverlayHost>
          <ToastHost />
          <EngineHost />
          <CutoutModelHost />
        </ThemeRoot>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
