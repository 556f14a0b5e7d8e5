import { useRef } from 'react';
import type { ScrollView } from 'react-native';

/** The space that stays visible above the field. */
const TOP_MARGIN_DP = 128;

/** Scrolls the form to a field, also to one that is only about to appear. */
export function useFieldScroll() {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<string, number>());
  const pendingNameRef = useRef<string>(undefined);

  function scrollToField(referenceName: string) {
    const offset = offsetsRef.current.get(referenceName);
    pendingNameRef.current = offset === undefined ? referenceName : undefined;
    if (offset !== undefined) {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, offset - TOP_MARGIN_DP) });
    }
  }

  function recordFieldOffset(referenceName: string, offset: number) {
    offsetsRef.current.set(referenceName, offset);
    if (pendingNameRef.current === referenceName) {
      scrollToField(referenceName);
    }
  }

  return { scrollViewRef, scrollToField, recordFieldOffset };
}
