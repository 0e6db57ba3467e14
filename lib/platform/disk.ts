import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Disk } from './types';

export const disk: Disk = {
  keys: () => AsyncStorage.getAllKeys(),
  async read(keys) {
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? undefined);
  },
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
