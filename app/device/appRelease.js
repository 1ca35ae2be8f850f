import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { Platform } from 'react-native';

export const appRelease = {
  platform: Platform.OS,
  version: nativeApplicationVersion,
  buildNumber: nativeBuildVersion,
  requestHeaders: { 'App-Version': `${Platform.OS}/${nativeApplicationVersion}+${nativeBuildVersion}` },
};
