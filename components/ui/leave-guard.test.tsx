import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { LeaveGuard } from './leave-guard';
import { OverlayHost } from './overlay';

const Stack = createNativeStackNavigator();

async function goBackFromGuarded(hasUnsaved, isBusy) {
  const onLeave = jest.fn();
  const navigation = createNavigationContainerRef();
  render(
    <OverlayHost>
      <NavigationContainer ref={navigation} initialState={{ routes: [{ name: 'Behind' }, { name: 'Guarded' }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Behind">{() => null}</Stack.Screen>
          <Stack.Screen name="Guarded">
            {() => <LeaveGuard hasUnsaved={hasUnsaved} isBusy={isBusy} title="Discard it?" onLeave={onLeave} />}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </OverlayHost>,
  );
  await act(async () => navigation.goBack());
  return () => [navigation.getCurrentRoute().name, onLeave.mock.calls.length];
}

test('with nothing to lose, going back tidies up at once', async () => {
  expect((await goBackFromGuarded(false))()).toEqual(['Behind', 1]);
});

test('with something to lose, it tidies up only after "Discard"', async () => {
  const state = await goBackFromGuarded(true);
  expect(state()).toEqual(['Guarded', 0]);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Discard' })));
  expect(state()).toEqual(['Behind', 1]);
});

test('while a payment is under way, there is nothing to discard and no way back', async () => {
  expect((await goBackFromGuarded(true, true))()).toEqual(['Guarded', 0]);
  expect(screen.queryByText('Discard it?')).toBeNull();
});
