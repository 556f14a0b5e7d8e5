import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../shared/services';

export const clipboard: Clipboard = {
  copyText: text => NativeClipboard.setString(text),
};
