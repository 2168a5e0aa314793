import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { StackRoutes } from '@/constants/routes';
import { usePalette, useScheme } from '@/hooks/use-palette';
import { EditorScreen } from './screens/editor';
import { ExportScreen } from './screens/export';
import { MachineScreen } from './screens/machine';
import { NoticesScreen } from './screens/notices';
import { PrepareScreen } from './screens/prepare';
import { ShopScreen } from './screens/shop';
import { SignInScreen } from './screens/sign-in';
import { StartScreen } from './screens/start';
import { TextEntryScreen } from './screens/text-entry';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function Navigator(): ReactElement {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: usePalette().page } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {/* A swipe back from anywhere would fight the drags on the canvas and the sliders. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Start" component={StartScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Shop" component={ShopScreen} />
        <Stack.Screen name="Machine" component={MachineScreen} />
        <Stack.Screen name="Notices" component={NoticesScreen} />
        <Stack.Screen name="TextEntry" component={TextEntryScreen} />
        <Stack.Screen name="Prepare" component={PrepareScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} options={{ gestureEnabled: false }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
