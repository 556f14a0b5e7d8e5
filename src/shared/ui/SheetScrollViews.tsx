import type { FlatList, FlatListProps, ScrollView, ScrollViewProps } from 'react-native';
import { useScrollHandlers } from 'react-native-actions-sheet';
import { LegacyFlatList, LegacyScrollView } from 'react-native-gesture-handler';

// The sheet's pan gesture cancels scrolling unless the two are related by `simultaneousHandlers`.
// In Gesture Handler 3 only the Legacy components read that prop, and the ScrollView and FlatList
// of react-native-actions-sheet are built on the others.

export function SheetScrollView(props: Omit<ScrollViewProps, 'hitSlop'>) {
  const scrollHandlers = useScrollHandlers<ScrollView>();
  return <LegacyScrollView bounces={false} {...props} {...scrollHandlers} />;
}

export function SheetFlatList<Item>(props: Omit<FlatListProps<Item>, 'hitSlop'>) {
  const scrollHandlers = useScrollHandlers<FlatList<Item>>();
  return <LegacyFlatList bounces={false} {...props} {...scrollHandlers} />;
}
