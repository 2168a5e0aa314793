import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Options that keep a small store in AsyncStorage. */
export function savedAs<State>(name: string): PersistOptions<State> {
  return { name, version: 1, storage: createJSONStorage(() => AsyncStorage) };
}
