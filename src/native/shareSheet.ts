import { Share } from 'react-native';
import type { ShareSheet } from '../shared/services';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
