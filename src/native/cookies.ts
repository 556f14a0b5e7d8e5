import { Networking, Platform } from 'react-native';

/** Empties the iOS cookie jar. Android stores no cookies: see MainApplication.kt. */
export async function clearCookies(): Promise<void> {
  if (Platform.OS === 'ios') {
    await new Promise<void>(resolve => Networking.clearCookies(resolve));
  }
}
