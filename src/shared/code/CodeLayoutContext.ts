import type { SharedValue } from 'react-native-reanimated';
import { createRequiredContext } from '../utils/createRequiredContext';

/** What `CodeViewer` shares with its rows. Widths are in dp. */
export interface CodeLayout {
  isWrapped: boolean;
  characterWidth: number;
  gutterDigitCount: number;
  viewportWidth: number;
  scrollX: SharedValue<number>;
  /** Widens the area that scrolls sideways to at least `width`. */
  reportLineWidth: (width: number) => void;
}

export const [CodeLayoutContext, useCodeLayout] =
  createRequiredContext<CodeLayout>('CodeLayoutContext');
