import { Linking } from 'react-native';
import type { UrlHandler } from '../shared/services';

export const urlHandler: UrlHandler = {
  openUrl: url => Linking.openURL(url),
  getLaunchUrl: () => Linking.getInitialURL(),

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
