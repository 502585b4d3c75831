import * as Brightness from 'expo-brightness';
import {Platform} from 'react-native';
import type {BrightnessService} from '../types';

export function createBrightnessService(): BrightnessService {
  // Android overrides the brightness of this app's window only.
  if (Platform.OS === 'android') {
    return {
      maximize: () => Brightness.setBrightnessAsync(1),
      restore: Brightness.restoreSystemBrightnessAsync,
    };
  }

  // A promise, so that `restore` also works before the level has been read.
  let originalLevel: Promise<number> | undefined;
  return {
    async maximize() {
      originalLevel ??= Brightness.getBrightnessAsync();
      await originalLevel;
      await Brightness.setBrightnessAsync(1);
    },
    async restore() {
      const level = originalLevel;
      originalLevel = undefined;
      if (level) await Brightness.setBrightnessAsync(await level);
    },
  };
}
