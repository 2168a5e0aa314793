import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { StackRoutes } from '@/constants/routes';
import { usePalette, useScheme } from '@/hooks/use-palette';
import { EditorScreen } from './screens/editor';
import { ExportScreen } from './screens/export';
import { MachineScreen } from './screens/machine';
import { MySpoolsScreen } from './screens/my-spools';
import { ShopScreen } from './screens/shop';
import { SignInScreen } from './screens/sign-in';
import { StartScreen } from './screens/start';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

// Expo evaluates every import before the first frame. These bring the font reader's tables and all the licence texts.
/* eslint-disable @typescript-eslint/no-require-imports */
const loadNotices = () => require('./screens/notices').NoticesScreen;
const loadPrepare = () => require('./screens/prepare').PrepareScreen;
const loadTextEntry = () => require('./screens/text-entry').TextEntryScreen;
/* eslint-enable @typescript-eslint/no-require-imports */

export function Navigator(): ReactElement {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: usePalette().page } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {/* A swipe back from anywhere would fight the drags on the canvas and the sliders. */}
      <Stack.Navigator
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenListeners={{ blur: () => Keyboard.dismiss() }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Start" component={StartScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Shop" component={ShopScreen} />
        <Stack.Screen name="Machine" component={MachineScreen} />
        <Stack.Screen name="MySpools" component={MySpoolsScreen} />
        <Stack.Screen name="Notices" getComponent={loadNotices} />
        <Stack.Screen name="TextEntry" getComponent={loadTextEntry} />
        <Stack.Screen name="Prepare" getComponent={loadPrepare} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} options={{ gestureEnabled: false }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
