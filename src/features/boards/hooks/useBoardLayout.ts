import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getBoardLayout, type BoardLayout } from '../model/boardLayout';

/** The board spans the safe area, so its layout is known before the first frame. */
export function useBoardLayout(columnCount: number): BoardLayout {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return getBoardLayout(width - insets.left - insets.right, columnCount);
}
