import { createContext, use } from 'react';

export const BottomInsetContext = createContext(0);

/** Returns the home indicator's height, or 0 when a tab bar or a footer already covers it. */
export function useBottomInset(): number {
  return use(BottomInsetContext);
}
