import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage } from 'zustand/middleware';

/** Options of `persist` for a store that useStartup rehydrates behind the splash screen. */
export const DEVICE_PERSISTENCE = {
  storage: createJSONStorage(() => AsyncStorage),
  skipHydration: true,
};
