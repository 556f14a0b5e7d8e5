import 'react-native';

// React Native exports `Networking`, but its TypeScript declarations omit it.
declare module 'react-native' {
  const Networking: { clearCookies(callback: () => void): void };
}
