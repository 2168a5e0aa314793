import type { SharedValue } from 'react-native-reanimated';
import { isSameData } from './same-data';

/** A shared value takes every new object for a change, and all that depends on it is then drawn again. */
export function setIfChanged<Value>(shared: SharedValue<Value>, value: Value): void {
  if (!isSameData(shared.get(), value)) shared.set(value);
}
